import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import {
  useDeletions,
  useDraftDesign,
  useDraftRobotId,
  useHasUnsavedChanges,
  useRobot,
  useRobotCount,
  useSaveError,
  useShowroomRobots,
  useSound,
} from '@/state/hooks';
import { StoresProvider } from '@/state/StoresProvider';

import { emitAppStateChange } from '../support/emitAppStateChange';
import { MINIMAL_PARTS } from '../support/recordFactories';
import {
  addDraftRecording,
  createSeededServices,
  DISK_FULL_ERROR,
  launchDevice,
  OTHER_ROBOT,
  PROFILE,
  ROBOT,
  startNewRobot,
} from './testDevice';

beforeEach(() => {
  jest.useFakeTimers();
});

async function renderStoreHook<Result>(useResult: () => Result, robots = [OTHER_ROBOT, ROBOT]) {
  const { stores, storage } = await launchDevice(createSeededServices(robots));
  stores.session.selectProfile(PROFILE.id);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <StoresProvider stores={stores}>{children}</StoresProvider>
  );
  return { stores, storage, ...renderHook(useResult, { wrapper }) };
}

test('lists the robots of the active profile by slot', async () => {
  const { result } = await renderStoreHook(useShowroomRobots);

  expect(result.current).toEqual([ROBOT, OTHER_ROBOT]);
});

test('returns a robot whose slot is taken on its display slot', async () => {
  const earlierRobot = { ...OTHER_ROBOT, showroomSlot: 0, createdAt: '2025-01-01T00:00:00.000Z' };

  const { result } = await renderStoreHook(() => useRobot(ROBOT.id), [ROBOT, earlierRobot]);

  expect(result.current?.showroomSlot).toBe(1);
});

test('lists no robot of the previous profile after a switch', async () => {
  const { stores, result } = await renderStoreHook(useShowroomRobots);

  act(() => stores.session.selectProfile(stores.profiles.createProfile(PROFILE).id));

  expect(result.current).toEqual([]);
});

test('does not render the list of robots again when a draft changes', async () => {
  const useObservedRobots = jest.fn(useShowroomRobots);
  const { stores } = await renderStoreHook(useObservedRobots);

  act(() => stores.drafts.updateDraft(ROBOT.id, { colorScheme: 4 }));

  expect(useObservedRobots).toHaveBeenCalledTimes(1);
});

test('keeps the design of a new robot after it is saved', async () => {
  const { stores, result } = await renderStoreHook(() => useDraftDesign(useDraftRobotId()));

  act(() => {
    stores.drafts.saveDraft(startNewRobot(stores), 'Widget');
  });

  expect(result.current.parts).toEqual(MINIMAL_PARTS);
});

test('keeps the identity of the parts when only the color scheme changes', async () => {
  const { stores, result } = await renderStoreHook(() => useDraftDesign(ROBOT.id));
  const { parts } = result.current;

  act(() => stores.drafts.updateDraft(ROBOT.id, { colorScheme: 4 }));

  expect(result.current.parts).toBe(parts);
});

test('reports unsaved changes after an edit of the draft', async () => {
  const { stores, result } = await renderStoreHook(() => useHasUnsavedChanges(ROBOT.id));

  act(() => stores.drafts.updateDraft(ROBOT.id, { colorScheme: 4 }));

  expect(result.current).toBe(true);
});

test('finds the recording of a draft', async () => {
  const useDraftSound = () => useSound(useDraftDesign(ROBOT.id).soundId);
  const { stores, result } = await renderStoreHook(useDraftSound);

  await act(() => addDraftRecording(stores));

  expect(result.current).toMatchObject({ robotId: ROBOT.id, filter: 'ring' });
});

test('does not count a soft-deleted robot', async () => {
  const { stores, result } = await renderStoreHook(() => useRobotCount(PROFILE.id));

  act(() => stores.robots.deleteRobot(ROBOT.id));

  expect(result.current).toBe(1);
});

describe('StoresProvider', () => {
  test('purges a deleted robot after 10 s', async () => {
    const { stores, result } = await renderStoreHook(useShowroomRobots);
    act(() => stores.robots.deleteRobot(ROBOT.id));

    act(() => jest.advanceTimersByTime(10_000));

    expect(result.current).toEqual([OTHER_ROBOT]);
  });

  test('ends an undo period on return from changing the clock', async () => {
    const { stores, result } = await renderStoreHook(useDeletions);
    act(() => stores.robots.deleteRobot(ROBOT.id));

    jest.setSystemTime(Date.now() - 60_000);
    await emitAppStateChange('active');

    expect(result.current).toEqual([]);
  });

  test('retries a failed write when the app enters the background', async () => {
    const { stores, storage, result } = await renderStoreHook(useSaveError);
    storage.setWriteError(DISK_FULL_ERROR);
    stores.robots.renameRobot(ROBOT.id, 'Widget');
    await act(stores.flushWrites);
    storage.setWriteError(null);

    await emitAppStateChange('background');

    expect(result.current).toBeNull();
  });
});
