import { act, fireEvent, screen } from '@testing-library/react-native';

import { getItem } from '@/domain/arrays';
import type { SoundFilter } from '@/domain/records';
import { RecorderScreen } from '@/features/recorder/screens/RecorderScreen';
import { prepareRecording } from '@/services/audio/processing/prepareRecording';
import { renderRecording } from '@/services/audio/processing/renderRecording';

import { createFakeServices } from '../../fakes/createFakeServices';
import { createTestTone } from '../../support/createTestTone';
import { uninstallFakeFrameClock } from '../../support/fakeFrameClock';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { recordSound, renderRecorder } from './renderRecorder';

const RESET_LABEL = "Go back to the robot's own sound";

/** The file that `filter` makes of the fake microphone's capture. */
function createExpectedBytes(filter: SoundFilter): Uint8Array {
  return renderRecording(prepareRecording(createTestTone({ durationMs: 200 })), filter).wavBytes;
}

async function renderReview(...options: Parameters<typeof renderRecorder>) {
  const recorder = await renderRecorder(...options);
  await recordSound();
  const readPlayedBytes = () =>
    recorder.fileStore.readBytes(
      String(recorder.audioPlayback.state.playedVoices.at(-1)?.recordingPath),
    );
  return { ...recorder, readPlayedBytes };
}

afterEach(uninstallFakeFrameClock);

describe('listening', () => {
  test('plays the unfiltered audio as soon as the capture ends', async () => {
    const { readPlayedBytes } = await renderReview();

    expect(await readPlayedBytes()).toEqual(createExpectedBytes('none'));
  });

  test.each([
    { name: 'Squeaky', filter: 'pitchUp' },
    { name: 'Deep', filter: 'pitchDown' },
    { name: 'Robot', filter: 'ring' },
  ] as const)('plays the $filter filter on a tap on $name', async ({ name, filter }) => {
    const { readPlayedBytes } = await renderReview();

    await pressButton(name, 'radio');

    expect(await readPlayedBytes()).toEqual(createExpectedBytes(filter));
  });

  test.each(['Play', 'Make the robot talk'])('plays the audio again on "%s"', async (name) => {
    const { audioPlayback } = await renderReview();

    await pressButton(name);

    expect(audioPlayback.state.playedVoices).toHaveLength(2);
  });

  test('speaks its prompt only after the playback', async () => {
    const { audioPlayback, speech } = await renderReview({ readingMode: 'icons' });
    expect(speech.getActiveText()).toBeNull();

    await act(async () => audioPlayback.finishVoice());

    expect(speech.getActiveText()).toMatch(/^Pick a voice/);
  });
});

describe('keeping', () => {
  test('puts the filtered sound in the draft and returns to the Builder', async () => {
    const { stores, robot, listSounds } = await renderReview();
    await pressButton('Robot', 'radio');

    await pressButton('Keep');

    expect(listSounds()).toMatchObject([
      { id: stores.drafts.getDesign(robot.id).soundId, filter: 'ring' },
    ]);
    expect(screen.getByTestId('BuilderScreen')).toBeOnTheScreen();
  });

  test('leaves only the file of the kept sound', async () => {
    const { fileStore, listSounds } = await renderReview();
    await pressButton('Deep', 'radio');

    await pressButton('Keep');

    expect(fileStore.listPaths()).toEqual([getItem(listSounds(), 0).filePath]);
  });

  test('saves once on a double tap', async () => {
    const { audioPlayback } = await renderReview();
    const keepButton = screen.getByRole('button', { name: 'Keep' });

    await act(async () => {
      fireEvent.press(keepButton);
      fireEvent.press(keepButton);
    });

    expect(audioPlayback.state.playedEffectIds).toEqual(['saved']);
  });

  test('keeps the sound from the question that Back asks', async () => {
    const { listSounds } = await renderReview();

    await pressButton('Back');
    await pressButton('Keep');

    expect(listSounds()).toHaveLength(1);
  });

  test("asks the same question on the system's back action", async () => {
    await renderReview();

    await act(async () => screen.UNSAFE_getByType(RecorderScreen).props.navigation.goBack());

    expect(screen.getByText('Keep your new sound?')).toBeOnTheScreen();
  });
});

describe('a full disk', () => {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation();
  });

  afterEach(() => jest.mocked(console.warn).mockRestore());

  test('reports a failed Keep, and the retry stores the same audio', async () => {
    const { fileStore, listSounds } = await renderReview();
    fileStore.setWriteError(new Error('Disk is full'));
    await pressButton('Keep');
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    fileStore.setWriteError(null);

    await pressButton('Try saving again');

    expect(await fileStore.readBytes(getItem(listSounds(), 0).filePath)).toEqual(
      createExpectedBytes('none'),
    );
  });

  test('reports a failed playback, and the retry plays the same audio', async () => {
    const { fileStore, readPlayedBytes } = await renderReview();
    fileStore.setWriteError(new Error('Disk is full'));
    await pressButton('Robot', 'radio');
    fileStore.setWriteError(null);

    await pressButton('Try saving again');

    expect(await readPlayedBytes()).toEqual(createExpectedBytes('ring'));
  });
});

describe('discarding', () => {
  test('leaves no file after Throw away', async () => {
    const { fileStore } = await renderReview();

    await pressButton('Back');
    await pressButton('Throw away');

    expect(screen.getByTestId('BuilderScreen')).toBeOnTheScreen();
    expect(fileStore.listPaths()).toEqual([]);
  });

  test('leaves no file after Record again', async () => {
    const { fileStore, microphone } = await renderReview();

    await pressButton('Record again');

    expect(microphone.state.isCapturing).toBe(true);
    expect(fileStore.listPaths()).toEqual([]);
  });

  test('leaves no file when a write finishes after the screen has closed', async () => {
    const { fileStore } = await renderRecorder();
    const { writeBytes } = fileStore;
    const resumeCallbacks: (() => void)[] = [];
    fileStore.writeBytes = async (path, bytes) => {
      await new Promise<void>((resolve) => resumeCallbacks.push(resolve));
      await writeBytes(path, bytes);
    };
    await recordSound();
    await pressButton('Back');
    await pressButton('Throw away');

    await act(async () => getItem(resumeCallbacks, 0)());

    expect(fileStore.listPaths()).toEqual([]);
  });

  test('deletes the file of a crashed review at the next launch', async () => {
    const { fileStore, readPlayedBytes } = await renderReview();
    const services = createFakeServices();
    await services.fileStore.writeBytes(getItem(fileStore.listPaths(), 0), await readPlayedBytes());
    await screen.unmountAsync();

    await renderApp({ services });

    expect(services.fileStore.listPaths()).toEqual([]);
  });
});

describe('the default sound', () => {
  test('is not offered to a robot that already has it', async () => {
    await renderRecorder();

    expect(screen.queryByRole('button', { name: RESET_LABEL })).toBeNull();
  });

  test('replaces a kept recording and its file', async () => {
    const { stores, robot, fileStore } = await renderReview();
    await pressButton('Keep');
    await pressButton('Record a sound');

    await pressButton(RESET_LABEL);
    await pressButton('Throw away');

    expect(stores.drafts.getDesign(robot.id).soundId).toBeNull();
    expect(fileStore.listPaths()).toEqual([]);
  });
});
