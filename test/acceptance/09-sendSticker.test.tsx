import { screen } from '@testing-library/react-native';

import { getColorScheme } from '@/domain/colorSchemes';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';

import { passParentGate } from '../support/parentGate';
import { countColorPixels, readPixels } from '../support/pixels';
import { createTestProfile, createTestRobot } from '../support/recordFactories';
import { renderApp } from '../support/renderApp';
import {
  countVisibleBorderPixels,
  decodePng,
  loadStickerImage,
  readSharedBytes,
} from '../support/stickers';
import { pressButton } from '../support/userActions';

const PROFILE = createTestProfile();
const ROBOT = createTestRobot({ profileId: PROFILE.id, parts: SAMPLE_BUILDS.walker });

async function pressSendFromDetail() {
  const { services } = await renderApp({
    profiles: [PROFILE],
    robots: [ROBOT],
    route: { name: 'RobotDetail', params: { robotId: ROBOT.id } },
  });
  await pressButton('Sticker');
  await loadStickerImage();
  await pressButton('Send');
  return services;
}

test('check 9: Send shows the gate before any share sheet', async () => {
  const services = await pressSendFromDetail();

  expect(screen.getByTestId('gate-instruction')).toBeOnTheScreen();
  expect(services.shareSheet.sharedUris).toEqual([]);
});

test('check 9: after the gate the share sheet carries a transparent image of the robot', async () => {
  const services = await pressSendFromDetail();

  await passParentGate();

  const image = decodePng(await readSharedBytes(services));
  const { primary } = getColorScheme(ROBOT.colorScheme);
  expect(services.shareSheet.sharedUris).toEqual([expect.stringMatching(/^file:\/\/.*\.png$/)]);
  expect([image.width(), image.height()]).toEqual([1024, 1024]);
  expect(countVisibleBorderPixels(image)).toBe(0);
  expect(countColorPixels(readPixels(image), primary)).toBeGreaterThan(10_000);
});
