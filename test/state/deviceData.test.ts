import { getLockRemainingMs } from '@/domain/gateLock';
import { getCurrentTimestamp } from '@/domain/timestamps';

import { launchDevice, restartDevice } from './testDevice';

async function launchWithGateFailures(failureCount: number) {
  const device = await launchDevice();
  for (let index = 0; index < failureCount; index += 1) {
    device.stores.gate.recordFailure();
  }
  return device;
}

test('keeps gate failures across a restart', async () => {
  const device = await launchWithGateFailures(2);

  const { recordStore } = await restartDevice(device);

  expect(recordStore.getState().device.gate.failures).toBe(2);
});

test('continues the gate lock after a restart', async () => {
  jest.useFakeTimers();
  const device = await launchWithGateFailures(3);
  jest.advanceTimersByTime(12_000);

  const { recordStore } = await restartDevice(device);

  const { gate } = recordStore.getState().device;
  expect(getLockRemainingMs(gate, getCurrentTimestamp())).toBe(18_000);
});

test('resets gate failures on a pass', async () => {
  const { stores } = await launchWithGateFailures(2);

  stores.gate.recordPass();

  expect(stores.recordStore.getState().device.gate.failures).toBe(0);
});

test('keeps a setting across a restart', async () => {
  const device = await launchDevice();
  device.stores.settings.updateSettings({ isSoundEnabled: false });

  const { recordStore } = await restartDevice(device);

  const { settings } = recordStore.getState().device;
  expect(settings).toEqual({ isSoundEnabled: false, isSpeechEnabled: true });
});

test('does not write session state', async () => {
  const { stores, storage } = await launchDevice();
  const setItem = jest.spyOn(storage, 'setItem');

  stores.session.overrideLighting('night');
  await stores.flushWrites();

  expect(setItem).not.toHaveBeenCalled();
});
