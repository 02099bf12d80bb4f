import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { assignDisplaySlots } from '@/domain/displaySlots';
import type { GateState, Profile, Robot, Sound } from '@/domain/records';
import { isShowroomFull, type RobotDesign } from '@/domain/robotRules';

import type { CloudState, Settings } from './deviceData';
import {
  EMPTY_DESIGN,
  findDraft,
  findOwner,
  findProfileData,
  getDraftDesign,
  type Deletion,
  type ProfileData,
  type RobotSticker,
} from './profileData';
import type { RecordState } from './recordStore';
import type { Hydration, Lighting, SessionState } from './sessionStore';
import { useStores } from './StoresProvider';
import { getSyncMeta, type SyncMeta } from './sync/syncMeta';
import type { SyncState } from './sync/syncStore';

function useSessionState<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useStores().sessionStore, selector);
}

/** Compares shallowly, so `selector` may return a new array or object. */
function useRecordState<Value>(selector: (state: RecordState) => Value): Value {
  return useStore(useStores().recordStore, useShallow(selector));
}

function useActiveProfileData<Value>(selector: (data: ProfileData | undefined) => Value): Value {
  const profileId = useSessionState((state) => state.activeProfileId);
  return useRecordState((state) => selector(findProfileData(state.profiles, profileId)));
}

function useOwnerData<Value>(
  robotId: string,
  selector: (data: ProfileData | undefined) => Value,
): Value {
  return useRecordState((state) => selector(findOwner(state.profiles, robotId)));
}

export function useHydrationStatus(): Hydration['status'] {
  return useSessionState((state) => state.hydration.status);
}

export function useSaveError(): Error | null {
  return useSessionState((state) => state.saveError);
}

export function useLightingOverride(): Lighting | null {
  return useSessionState((state) => state.lightingOverride);
}

export function useGateState(): GateState {
  return useRecordState((state) => state.device.gate);
}

export function useSettings(): Settings {
  return useRecordState((state) => state.device.settings);
}

export function useSyncState(): SyncState {
  return useStore(
    useStores().syncStore,
    useShallow((state) => state),
  );
}

export function useCloudState(): CloudState {
  return useRecordState((state) => state.device.cloud);
}

export function useSyncMeta(profileId: string): SyncMeta {
  const syncState = useSyncState();
  return useRecordState((state) => getSyncMeta(state, syncState, profileId));
}

/** Returns the profiles, oldest first. */
export function useProfiles(): readonly Profile[] {
  return useRecordState((state) => state.profiles.map((data) => data.profile));
}

export function useActiveProfile(): Profile | undefined {
  return useActiveProfileData((data) => data?.profile);
}

/** Excludes soft-deleted robots. */
export function useRobotCount(profileId: string): number {
  return useRecordState((state) => {
    const robots = findProfileData(state.profiles, profileId)?.robots ?? [];
    return robots.filter((robot) => !robot.deleted).length;
  });
}

/** Returns the active profile's robots, soft-deleted ones included, on their display slots. */
export function useShowroomRobots(): readonly Robot[] {
  const robots = useActiveProfileData((data) => data?.robots ?? []);
  return useMemo(() => assignDisplaySlots(robots), [robots]);
}

export function useIsShowroomFull(): boolean {
  return useActiveProfileData((data) => isShowroomFull(data?.robots ?? []));
}

/** Returns the active profile's deletions that can be undone, oldest first. */
export function useDeletions(): readonly Deletion[] {
  return useActiveProfileData((data) => data?.deletions ?? []);
}

/** Returns the robot on its display slot, also while soft-deleted, and undefined after its purge. */
export function useRobot(robotId: string): Robot | undefined {
  return useOwnerData(robotId, (data) =>
    assignDisplaySlots(data?.robots ?? []).find((robot) => robot.id === robotId),
  );
}

/**
 * Returns `savedRobotId`, or without one the id of the active profile's new robot. The id is fixed
 * on mount, so it still refers to the same robot after a save.
 */
export function useDraftRobotId(savedRobotId?: string | null): string {
  const newRobotId = useActiveProfileData((data) => data?.newRobotId);
  const [initialNewRobotId] = useState(newRobotId);
  const robotId = savedRobotId ?? initialNewRobotId;
  if (robotId === undefined) {
    throw new Error('useDraftRobotId requires savedRobotId or an active profile');
  }
  return robotId;
}

/** True once the robot, saved or new, or its profile no longer exists on this device. */
export function useIsRobotRemoved(robotId: string): boolean {
  return useOwnerData(robotId, (data) => data === undefined);
}

/** Returns the saved design with the draft's changes applied. */
export function useDraftDesign(robotId: string): RobotDesign {
  return useOwnerData(robotId, (data) => (data ? getDraftDesign(data, robotId) : EMPTY_DESIGN));
}

export function useHasUnsavedChanges(robotId: string): boolean {
  return useOwnerData(robotId, (data) => Boolean(data && findDraft(data, robotId)));
}

export function useSound(soundId: string | null): Sound | undefined {
  return useRecordState((state) =>
    state.profiles.flatMap((data) => data.sounds).find((sound) => sound.id === soundId),
  );
}

/** Returns at most one sticker for each pose. One with `isStale` must be drawn and saved again. */
export function useStickers(robotId: string): readonly RobotSticker[] {
  return useOwnerData(
    robotId,
    (data) => data?.stickers.filter((sticker) => sticker.robotId === robotId) ?? [],
  );
}
