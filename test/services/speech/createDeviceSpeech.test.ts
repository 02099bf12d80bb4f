import { createDeviceSpeech } from '@/services/speech/createDeviceSpeech';

let mockQueuedTexts: string[] = [];

// Like the native module: `speak` appends to a queue and `stop` clears it.
jest.mock('expo-speech', () => ({
  speak: (text: string) => mockQueuedTexts.push(text),
  stop: async () => {
    mockQueuedTexts = [];
  },
}));

test('replaces the current utterance', () => {
  const speech = createDeviceSpeech();
  speech.speakText('First', 'en');

  speech.speakText('Second', 'en');

  expect(mockQueuedTexts).toEqual(['Second']);
});

test('stops the current utterance', () => {
  const stopUtterance = createDeviceSpeech().speakText('First', 'en');

  stopUtterance();

  expect(mockQueuedTexts).toEqual([]);
});

test('keeps speaking when an already replaced utterance is stopped', () => {
  const speech = createDeviceSpeech();
  const stopFirstUtterance = speech.speakText('First', 'en');
  speech.speakText('Second', 'en');

  stopFirstUtterance();

  expect(mockQueuedTexts).toEqual(['Second']);
});
