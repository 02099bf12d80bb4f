import type { Speech } from '@/services/speech/Speech';

type FakeSpeech = Speech & {
  spokenTexts: string[];
  /** The latest text, or null once it has been stopped. */
  getActiveText(): string | null;
  finishUtterance(): void;
};

export function createFakeSpeech(): FakeSpeech {
  const spokenTexts: string[] = [];
  let activeUtterance: { text: string; onEnd?: () => void } | null = null;

  return {
    spokenTexts,
    getActiveText: () => activeUtterance?.text ?? null,
    finishUtterance() {
      activeUtterance?.onEnd?.();
      activeUtterance = null;
    },
    speakText(text, _languageCode, onEnd) {
      const utterance = { text, onEnd };
      spokenTexts.push(text);
      activeUtterance = utterance;
      return () => {
        if (activeUtterance === utterance) {
          activeUtterance = null;
        }
      };
    },
  };
}
