import type { Page } from '@playwright/test';

import { getItem } from '@/domain/arrays';
import { COLOR_SCHEMES } from '@/domain/colorSchemes';
import { generateRandomParts } from '@/domain/generateRandomParts';
import { MAX_ROBOTS_PER_PROFILE } from '@/domain/robotRules';
import robotDetailTexts from '@/services/i18n/locales/en/robotDetail.json';
import { createSeededRandom } from '@/simulation/seededRandom';
import { encodeProfileRow } from '@/state/persistence/rowFormat';
import { getProfileKey } from '@/state/persistence/storageKeys';
import { createProfileData } from '@/state/profileData';

import { getSampleProfile } from '../../dev/sampleFamily';
import { generateTestId } from '../../test/fakes/createFakeIdGenerator';
import { createTestResult, createTestRobots } from '../../test/support/recordFactories';

export const LONGEST_ROBOT_NAME = 'Captain Wobblebottom';

/** Gives a sample profile 60 random robots. The first has the longest name and every badge. */
export async function seedFullShowroom(page: Page, nickname: string): Promise<void> {
  const profile = getSampleProfile(nickname);
  const nextRandom = createSeededRandom(1);
  const badges = { walked: true, ran: true, hopped: true, flew: true, tipped: true };
  const robots = createTestRobots(MAX_ROBOTS_PER_PROFILE, { profileId: profile.id }).map(
    (robot, index) => ({
      ...robot,
      name: index === 0 ? LONGEST_ROBOT_NAME : getItem(robotDetailTexts.generatedNames, index),
      lastTest: index === 0 ? createTestResult({ ...badges, distanceM: 12.3 }) : null,
      parts: generateRandomParts(nextRandom),
      colorScheme: index % COLOR_SCHEMES.length,
    }),
  );
  const row = encodeProfileRow({ ...createProfileData(profile, generateTestId()), robots });
  await page.addInitScript((entry) => localStorage.setItem(entry.key, entry.row), {
    key: getProfileKey(profile.id),
    row,
  });
}
