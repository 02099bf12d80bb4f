import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { getItem } from '@/domain/arrays';
import { getPart } from '@/domain/partCatalog';
import { ArenaScreen } from '@/features/arena/screens/ArenaScreen';
import { StageScene } from '@/features/robot-detail/components/StageScene';
import { computeGreetingPosture } from '@/features/robot-detail/scene/greetings';
import { RobotDetailScreen } from '@/features/robot-detail/screens/RobotDetailScreen';

import { generateTestId } from '../../fakes/createFakeIdGenerator';
import { advanceTime, uninstallFakeFrameClock } from '../../support/fakeFrameClock';
import { findWorkletViolations } from '../../support/findWorkletViolations';
import { createTestResult } from '../../support/recordFactories';
import { getSceneProps } from '../../support/sceneCanvas';
import { getScrollText, renderRobotDetail, SCROLL_DURATION_MS } from '../../support/showroom';
import { pressButton, queryButton } from '../../support/userActions';

afterEach(uninstallFakeFrameClock);

async function layOutStage(): Promise<void> {
  await fireEventAsync(screen.getByTestId('stage'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 72, width: 382, height: 435 } },
  });
}

async function renderRobotWithRecording() {
  const app = await renderRobotDetail({
    robotCount: 1,
    robotFields: { soundId: generateTestId() },
  });
  const recordingPath = getItem(app.sounds, 0).filePath;
  await app.services.fileStore.writeBytes(recordingPath, new Uint8Array(44));
  return { ...app, recordingPath };
}

test('shows the pedestal number', async () => {
  await renderRobotDetail({ slot: 2 });

  await layOutStage();

  expect(screen.getByLabelText('Pedestal 3')).toHaveTextContent('3');
});

test('shows the arena, distance and badges of the last test', async () => {
  const lastTest = createTestResult({ arenaId: 'stairs', walked: true, distanceM: 3.97 });

  await renderRobotDetail({ robotFields: { lastTest } });

  expect(screen.getByLabelText('Last test: Stairs, 3.9 metres, Walked')).toBeOnTheScreen();
});

describe('a tap on the robot', () => {
  test('plays the default voice of its head', async () => {
    const { services } = await renderRobotDetail();

    await pressButton('Say hello to Robot 1');

    expect(services.audioPlayback.state.playedVoices).toEqual([
      { defaultVoiceId: getPart('head-screen').voice, recordingPath: null },
    ]);
  });

  test('plays its recording', async () => {
    const { services, recordingPath } = await renderRobotWithRecording();

    await pressButton('Say hello to Robot 1');

    expect(services.audioPlayback.state.playedVoices).toMatchObject([{ recordingPath }]);
  });

  test('makes it wave', async () => {
    await renderRobotDetail();

    await pressButton('Say hello to Robot 1');
    await advanceTime(500);

    const { addedPosture } = screen.UNSAFE_getByType(StageScene).props;
    expect(addedPosture.get().rightArmRaise).toBeGreaterThan(0.5);
  });
});

describe('Test', () => {
  test('opens the Arena without starting it', async () => {
    await renderRobotDetail();

    await pressButton('Test');

    expect(screen.UNSAFE_getByType(ArenaScreen).props.route.params.shouldStart).toBe(false);
  });

  test('pulses when an arena is remembered', async () => {
    await renderRobotDetail({ arenaId: 'gap' });

    expect(screen.getByTestId('attention-rings')).toBeOnTheScreen();
  });

  test('starts the remembered arena in one tap', async () => {
    await renderRobotDetail({ arenaId: 'gap' });

    await pressButton('Test');

    const { params } = screen.UNSAFE_getByType(ArenaScreen).props.route;
    expect(params).toMatchObject({ arenaId: 'gap', shouldStart: true });
  });

  test('stops pulsing once it has been used', async () => {
    await renderRobotDetail({ arenaId: 'gap' });

    await pressButton('Test');
    await pressButton('Back');

    expect(queryButton('Test')).toBeOnTheScreen();
    expect(screen.queryByTestId('attention-rings')).toBeNull();
  });
});

describe('Copy', () => {
  test('shows the copy on the next free pedestal', async () => {
    await renderRobotDetail({ robotCount: 5 });

    await pressButton('Copy');
    await advanceTime(SCROLL_DURATION_MS);

    expect(queryButton(/^[^,]+, pedestal 6$/)).toBeOnTheScreen();
  });

  test('makes one copy on a double tap', async () => {
    const { listRobots } = await renderRobotDetail({ robotCount: 1 });
    const copyButton = screen.getByRole('button', { name: 'Copy' });

    await act(async () => {
      fireEvent.press(copyButton);
      fireEvent.press(copyButton);
    });

    expect(listRobots()).toHaveLength(2);
  });

  test('explains how to make room in a full Showroom', async () => {
    await renderRobotDetail({ robotCount: 60 });

    await pressButton('Copy');

    expect(screen.getByText('Your showroom is full!')).toBeOnTheScreen();
  });

  test('offers a working retry when the recording cannot be copied', async () => {
    const { services, listRobots } = await renderRobotWithRecording();
    services.fileStore.setWriteError(new Error('disk full'));
    await pressButton('Copy');
    expect(listRobots()).toHaveLength(1);

    services.fileStore.setWriteError(null);
    await pressButton('Try saving again');

    expect(listRobots()).toHaveLength(2);
    expect(screen.queryByText("Couldn't save")).toBeNull();
  });
});

describe('leaving', () => {
  test("by Back shows the robot's pedestal", async () => {
    await renderRobotDetail({ robotCount: 30, slot: 24 });

    await pressButton('Back');
    await advanceTime(SCROLL_DURATION_MS);

    expect(getScrollText()).toBe('Pedestal 25 of 31');
  });

  test("by the system's back action shows the robot's pedestal", async () => {
    await renderRobotDetail({ robotCount: 30, slot: 24 });
    await advanceTime(SCROLL_DURATION_MS);

    await act(async () => screen.UNSAFE_getByType(RobotDetailScreen).props.navigation.pop());

    expect(getScrollText()).toBe('Pedestal 25 of 31');
  });

  test('is automatic when the robot does not exist', async () => {
    const { restartApp } = await renderRobotDetail();

    await restartApp({ route: { name: 'RobotDetail', params: { robotId: generateTestId() } } });

    expect(screen.getByTestId('ShowroomScreen')).toBeVisible();
  });
});

test('shares only worklets and plain data with the UI thread', async () => {
  await renderRobotDetail();
  await layOutStage();

  const { drawScene } = getSceneProps('RobotDetailScreen');

  expect(findWorkletViolations({ drawScene, computeGreetingPosture })).toEqual([]);
});
