import { fireEventAsync, screen } from '@testing-library/react-native';

import type { ReadingMode } from '@/domain/records';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { PRESS_GUARD_DURATION_MS } from '@/features/recorder/hooks/useCapture';
import type { MicrophonePermission } from '@/services/audio/Microphone';

import { createFakeMicrophone } from '../../fakes/createFakeMicrophone';
import { createFakeServices } from '../../fakes/createFakeServices';
import { advanceTime, installFakeFrameClock } from '../../support/fakeFrameClock';
import { createTestProfile, createTestRobot } from '../../support/recordFactories';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

type RecorderOptions = { permission?: MicrophonePermission; readingMode?: ReadingMode };

/** Opens the Recorder above the Builder of a saved robot, on a fake frame clock. */
export async function renderRecorder({
  permission = 'granted',
  readingMode = 'text',
}: RecorderOptions = {}) {
  installFakeFrameClock();
  const profile = createTestProfile({ readingMode });
  const robot = createTestRobot({ profileId: profile.id, parts: SAMPLE_BUILDS.walker });
  const { services, stores, restartApp } = await renderApp({
    services: createFakeServices({ microphone: createFakeMicrophone({ permission }) }),
    profiles: [profile],
    robots: [robot],
    route: { name: 'Recorder', params: { robotId: robot.id } },
  });
  const listSounds = () => stores.recordStore.getState().profiles.flatMap((data) => data.sounds);
  return { ...services, stores, robot, restartApp, listSounds };
}

/** Mounts the scene, which waits for the layout that Jest does not perform. */
export async function layOutStage(): Promise<void> {
  const layout = { x: 0, y: 152, width: 390, height: 410 };
  await fireEventAsync(screen.getByTestId('recorder-stage'), 'layout', { nativeEvent: { layout } });
}

export async function startRecording(): Promise<void> {
  await pressButton('Record');
  await advanceTime(PRESS_GUARD_DURATION_MS);
}

export async function recordSound(): Promise<void> {
  await startRecording();
  await pressButton('Stop');
  await advanceTime(PRESS_GUARD_DURATION_MS);
}
