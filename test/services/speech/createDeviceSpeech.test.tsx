import type { SpeechOptions } from 'expo-speech';

import { createDeviceSpeech } from '@/services/speech/createDeviceSpeech';

import { emitAppStateChange } from '../../support/emitAppStateChange';

let mockQueuedTexts: string[] = [];
let mockOptions: SpeechOptions = {};

// Like the native module: `speak` appends to a queue and `stop` clears it.
jest.mock('expo-speech', () => ({
  speak(text: string, options: SpeechOptions) {
    mockQueuedTexts.push(text);
    mockOptions = options;
  },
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

test('stops when the app enters the background', async () => {
  createDeviceSpeech().speakText('First', 'en');

  await emitAppStateChange('background');

  expect(mockQueuedTexts).toEqual([]);
});

test('keeps speaking when an already replaced utterance is stopped', () => {
  const speech = createDeviceSpeech();
  const stopFirstUtterance = speech.speakText('First', 'en');
  speech.speakText('Second', 'en');

  stopFirstUtterance();

  expect(mockQueuedTexts).toEqual(['Second']);
});

test.each(['onDone', 'onStopped'] as const)('reports the native %s event as the end', (event) => {
  const handleEnd = jest.fn();
  createDeviceSpeech().speakText('First', 'en', handleEnd);

  mockOptions[event]?.();

  expect(handleEnd).toHaveBeenCalledTimes(1);
});

test('does not report the end of an utterance that its caller stopped', () => {
  const handleEnd = jest.fn();
  const stopUtterance = createDeviceSpeech().speakText('First', 'en', handleEnd);

  stopUtterance();
  mockOptions.onStopped?.();

  expect(handleEnd).not.toHaveBeenCalled();
});
