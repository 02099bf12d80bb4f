import { act, screen } from '@testing-library/react-native';

import { getBodyTransform } from '@/domain/poses/pose';
import type { ReadingMode } from '@/domain/records';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import type { PartPlacement } from '@/domain/slots';
import type { Frame } from '@/features/free-play/session/frame';

import { installFakeFrameClock } from '../../support/fakeFrameClock';
import { startManualTouch } from '../../support/manualGesture';
import { createTestProfile, createTestRobot } from '../../support/recordFactories';
import { renderApp } from '../../support/renderApp';
import { getSceneProps } from '../../support/sceneCanvas';
import { TEST_INSETS } from '../../support/testInsets';
import { VIEWPORT } from './sessionFixtures';

/** The longest frame that divides a second and still simulates in real time. */
const FRAME_DURATION_MS = 50;

type Options = { parts?: readonly PartPlacement[]; readingMode?: ReadingMode };

/** Opens free play on a fake frame clock, with the stage of `VIEWPORT`. */
export async function renderFreePlay({
  parts = SAMPLE_BUILDS.walker,
  readingMode = 'text',
}: Options = {}) {
  installFakeFrameClock(FRAME_DURATION_MS);
  const profile = createTestProfile({ readingMode });
  const robot = createTestRobot({ profileId: profile.id, name: 'Clanky', parts });
  const app = await renderApp({
    profiles: [profile],
    robots: [robot],
    route: { name: 'FreePlay', params: { robotId: robot.id } },
    hasPreviousScreens: false,
  });
  const { top, right, bottom } = VIEWPORT.stage;
  const layout = {
    x: -TEST_INSETS.left,
    y: top - TEST_INSETS.top,
    width: right,
    height: bottom - top,
  };
  // `fireEvent` skips a view whose `pointerEvents` is `none`.
  await act(async () =>
    screen.getByTestId('free-play-stage').props.onLayout({ nativeEvent: { layout } }),
  );
  return { ...app, robot };
}

export function getFrame(): Frame {
  return getSceneProps('FreePlayScreen').inputs[0].get();
}

export function getTorso() {
  return getBodyTransform(getFrame().pose, 0);
}

export function holdButton(label: string, touchId = 0) {
  const { testID } = screen.getByRole('button', { name: label }).props;
  return startManualTouch(testID, [0, 0], touchId);
}
