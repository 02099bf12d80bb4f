import type { ReadingMode } from '@/domain/records';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';

import { createTestProfile, createTestRobot } from '../../support/recordFactories';
import { renderApp } from '../../support/renderApp';

export async function renderStickerMaker(readingMode: ReadingMode = 'text') {
  const profile = createTestProfile({ readingMode });
  const robot = createTestRobot({
    profileId: profile.id,
    name: 'Zoë',
    parts: SAMPLE_BUILDS.hopper,
  });
  const app = await renderApp({
    profiles: [profile],
    robots: [robot],
    route: { name: 'StickerMaker', params: { robotId: robot.id } },
  });
  const listStickers = () =>
    app.stores.recordStore.getState().profiles.flatMap(({ stickers }) => stickers);
  return { ...app, robot, listStickers };
}
