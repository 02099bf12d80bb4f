export type Speech = {
  /**
   * Replaces the current utterance. Returns a function that stops this utterance, and does nothing
   * once a later one has replaced it. `languageCode` has no region, which Android would not parse.
   */
  speakText(text: string, languageCode: string): () => void;
};
