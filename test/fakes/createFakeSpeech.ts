import type { Speech } from '@/services/speech/Speech';

export type FakeSpeech = Speech & {
  spokenTexts: string[];
  /** The latest text, or null once it has been stopped. */
  getActiveText(): string | null;
};

export function createFakeSpeech(): FakeSpeech {
  const spokenTexts: string[] = [];
  let activeUtterance: { text: string } | null = null;

  return {
    spokenTexts,
    getActiveText: () => activeUtterance?.text ?? null,
    speakText(text) {
      const utterance = { text };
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
