import { fireEventAsync, screen } from '@testing-library/react-native';

import type { ReadingMode } from '@/domain/records';
import type { PartPlacement } from '@/domain/slots';
import type { RouteParams } from '@/navigation/routes';

import { createTestProfile, createTestRobot } from '../../support/recordFactories';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

/** The frame that Yoga gives the stage in a window of 390 by 844 points. */
const STAGE_FRAME = { x: 0, y: 72, width: 382, height: 478 };

type Options = Omit<RouteParams['Builder'], 'robotId'> & {
  /** The parts of the saved robot to edit. Without them the Builder opens a new robot. */
  savedParts?: readonly PartPlacement[];
  readingMode?: ReadingMode;
  hasPreviousScreens?: boolean;
};

export async function renderBuilder({
  savedParts,
  readingMode = 'text',
  hasPreviousScreens,
  ...routeParams
}: Options = {}) {
  const profile = createTestProfile({ readingMode });
  const robot = savedParts && createTestRobot({ profileId: profile.id, parts: savedParts });
  const app = await renderApp({
    profiles: [profile],
    robots: robot ? [robot] : [],
    route: { name: 'Builder', params: { robotId: robot?.id, ...routeParams } },
    hasPreviousScreens,
  });
  await fireEventAsync(screen.getByTestId('builder-stage'), 'layout', {
    nativeEvent: { layout: STAGE_FRAME },
  });

  const { drafts, recordStore } = app.stores;
  const robotId = robot?.id ?? drafts.getNewRobotId(profile.id);
  return {
    ...app,
    robotId,
    getDesign: () => drafts.getDesign(robotId),
    /** Returns the draft's part id for each filled slot. */
    getPartIds: () =>
      Object.fromEntries(drafts.getDesign(robotId).parts.map(({ slot, partId }) => [slot, partId])),
    listSavedRobots: () => recordStore.getState().profiles.flatMap((data) => data.robots),
  };
}

/** Faster than `renderBuilder`, for a test that does not leave the screen. */
export function renderBuilderOnly(options?: Options) {
  return renderBuilder({ ...options, hasPreviousScreens: false });
}

export async function tapTile(tabName: string, partName: string): Promise<void> {
  await pressButton(tabName, 'tab');
  await pressButton(new RegExp(`^${partName}(,|$)`));
}
