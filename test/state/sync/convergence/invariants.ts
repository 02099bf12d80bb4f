import type { Profile, Robot } from '@/domain/records';
import { listQueuedRecords } from '@/state/sync/uploadQueue';

import type { History, SteppedDevice } from './commands';

function readRecords(device: SteppedDevice) {
  return { profiles: sortById(device.listProfiles()), robots: sortById(device.listRobots()) };
}
type Records = ReturnType<typeof readRecords>;

export function sortById<Item extends { id: string }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => first.id.localeCompare(second.id));
}

function listMissing<Item extends { id: string }>(items: Item[], otherItems: Item[]): Item[] {
  return items.filter((item) => !otherItems.some(({ id }) => id === item.id));
}

/** Returns several versions when their `updatedAt` is a tie. */
function listLatestVersions<Item extends Profile | Robot>(versions: Set<Item>, id: string): Item[] {
  const ownVersions = [...versions].filter((version) => version.id === id);
  const latestMs = Math.max(...ownVersions.map(({ updatedAt }) => Date.parse(updatedAt)));
  return ownVersions.filter(({ updatedAt }) => Date.parse(updatedAt) === latestMs);
}

/** Returns a function to call after every step of `device`. */
export function createStepChecker(device: SteppedDevice, history: History): () => void {
  const removedProfileIds = new Set<string>();
  let previous = readRecords(device);

  return () => {
    const current = readRecords(device);
    for (const { id } of listMissing(previous.profiles, current.profiles)) {
      expect(history.deletedProfileIds).toContain(id);
      removedProfileIds.add(id);
    }
    const returnedProfiles = current.profiles.filter(({ id }) => removedProfileIds.has(id));
    expect(returnedProfiles).toEqual([]);

    const tombstones = [...history.robotVersions].filter(({ deleted }) => deleted);
    const removedRobots = listMissing(previous.robots, current.robots);
    const lostRobots = listMissing(removedRobots, tombstones).filter(
      ({ profileId }) => !removedProfileIds.has(profileId),
    );
    expect(lostRobots).toEqual([]);
    previous = current;
  };
}

export function expectLatestVersions({ profiles, robots }: Records, history: History): void {
  for (const { id } of history.profileVersions) {
    const isDeleted = history.deletedProfileIds.has(id);
    const expectedVersions = isDeleted
      ? [undefined]
      : listLatestVersions(history.profileVersions, id);
    expect(expectedVersions).toContainEqual(profiles.find((profile) => profile.id === id));
  }
  for (const { id, profileId } of history.robotVersions) {
    const expectedVersions = listLatestVersions(history.robotVersions, id).map((version) =>
      version.deleted || history.deletedProfileIds.has(profileId) ? undefined : version,
    );
    expect(expectedVersions).toContainEqual(robots.find((robot) => robot.id === id));
  }
}

/** Every edit makes a unique design, so only a test of a stale copy could restore an earlier one. */
export function expectNoSupersededDesign({ robots }: Records, history: History): void {
  const formatDesign = ({ id, name, parts, soundId }: Robot) =>
    JSON.stringify([id, name, parts, soundId]);
  const supersededDesigns = new Set([...history.supersededRobots].map(formatDesign));
  expect(robots.filter((robot) => supersededDesigns.has(formatDesign(robot)))).toEqual([]);
}

export async function expectDeviceInSync(
  device: SteppedDevice,
  cloudRecords: Records,
  history: History,
): Promise<void> {
  expect(readRecords(device)).toEqual(cloudRecords);
  expect(device.stores.recordStore.getState().profiles.flatMap(listQueuedRecords)).toEqual([]);
  expect(device.getFailure()).toBeNull();
  for (const { id, soundId } of cloudRecords.robots) {
    if (soundId !== null) {
      expect(await device.readRecording(id)).toEqual(history.bytesBySoundId.get(soundId));
    }
  }
}
