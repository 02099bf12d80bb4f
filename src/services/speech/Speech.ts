export type Speech = {
  /**
   * Replaces the current utterance. Returns a function that stops this utterance, and does nothing
   * once a later one has replaced it. `languageCode` has no region, which Android would not parse.
   * `onEnd` is called when the utterance finishes, fails or is replaced, but not after it is stopped.
   */
  speakText(text: string, languageCode: string, onEnd?: () => void): () => void;
};
