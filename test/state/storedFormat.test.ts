import { readFileSync } from 'node:fs';
import path from 'node:path';

import { encodeProfileRow } from '@/state/persistence/rowFormat';

import { createFakeStorage } from '../fakes/createFakeStorage';
import { createFullProfileData } from '../support/createFullProfileData';
import { createSeededServices, launchDevice } from './testDevice';

const FIXTURE_PROFILE_KEY = 'profile/5b1f0c3e-7a52-4d19-9c64-2e8f7d10a001';
const FIXTURE_NEW_ROBOT_ID = '9d4e2a71-03bc-4f68-8a15-6c7b90e2b003';
const ANDROID_MAX_ROW_BYTES = 2_000_000;

function readFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, 'fixtures/version1', fileName), 'utf8').trim();
}

function parseRecords(row: string): unknown[] {
  return row.split('\n').map((line): unknown => JSON.parse(line).record);
}

test('opens every record of the version 1 fixture unchanged', async () => {
  const profileRow = readFixture('profile.jsonl');
  const deviceRow = readFixture('device.jsonl');
  const storage = createFakeStorage([
    [FIXTURE_PROFILE_KEY, profileRow],
    ['device', deviceRow],
  ]);

  const { stores } = await launchDevice({ ...createSeededServices(), storage });

  const [gate, settings, cloud] = parseRecords(deviceRow);
  const [profile, robot, deletedRobot, deletion, editDraft, newDraft, ...otherRecords] =
    parseRecords(profileRow);
  const [sound, replacedSound, sticker, tombstone, cloudVersions] = otherRecords;
  expect(stores.recordStore.getState()).toEqual({
    device: { gate, settings, cloud },
    profiles: [
      {
        profile,
        robots: [robot, deletedRobot],
        deletions: [deletion],
        drafts: [editDraft, newDraft],
        sounds: [sound, replacedSound],
        stickers: [sticker],
        tombstones: [tombstone],
        cloudVersions,
        newRobotId: FIXTURE_NEW_ROBOT_ID,
      },
    ],
  });
});

test('keeps the largest profile below a fifth of the row limit of Android', () => {
  const data = createFullProfileData(60, 'p'.repeat(64));

  const rowBytes = Buffer.byteLength(encodeProfileRow(data));

  expect(rowBytes).toBeLessThan(ANDROID_MAX_ROW_BYTES / 5);
});
