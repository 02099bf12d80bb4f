import { applyGateFailure, INITIAL_GATE_STATE } from '@/domain/gateLock';
import { getCurrentTimestamp } from '@/domain/timestamps';

import { settingsSchema, type DeviceData, type Settings } from '../deviceData';
import type { ActionContext } from './actionContext';

function updateDeviceData(context: ActionContext, changes: Partial<DeviceData>): void {
  context.setRecords({ device: { ...context.getRecords().device, ...changes } });
}

export function createGateActions(context: ActionContext) {
  return {
    recordFailure(): void {
      const gate = applyGateFailure(context.getRecords().device.gate, getCurrentTimestamp());
      updateDeviceData(context, { gate });
    },

    recordPass(): void {
      updateDeviceData(context, { gate: INITIAL_GATE_STATE });
    },
  };
}

export function createSettingsActions(context: ActionContext) {
  return {
    updateSettings(changes: Partial<Settings>): void {
      const { settings } = context.getRecords().device;
      updateDeviceData(context, { settings: settingsSchema.parse({ ...settings, ...changes }) });
    },
  };
}
