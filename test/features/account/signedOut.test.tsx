import { NativeModules } from 'react-native';

import { createDeviceNetworkMonitor } from '@/services/network/createDeviceNetworkMonitor';

import { createFakeServices } from '../../fakes/createFakeServices';
import { emitAppStateChange } from '../../support/emitAppStateChange';
import {
  advanceTime,
  installFakeFrameClock,
  uninstallFakeFrameClock,
} from '../../support/fakeFrameClock';
import { createTestProfile } from '../../support/recordFactories';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { tapTile } from '../builder/renderBuilder';

/** iOS omits `isInternetReachable`, which by default makes NetInfo probe a server. */
const IOS_NETWORK_STATE = { type: 'wifi', isConnected: true, details: {} };
/** Longer than the interval of NetInfo's probe. */
const OBSERVATION_DURATION_MS = 65_000;

afterEach(uninstallFakeFrameClock);

test("a signed-out app makes no request at all, NetInfo's probe included", async () => {
  installFakeFrameClock(OBSERVATION_DURATION_MS);
  const fetchMock = jest.fn(() => new Promise<Response>(() => {}));
  globalThis.fetch = fetchMock;
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(IOS_NETWORK_STATE);
  const services = createFakeServices();
  Object.assign(services.networkMonitor, createDeviceNetworkMonitor());
  await renderApp({
    services,
    profiles: [createTestProfile()],
    route: { name: 'Builder', params: {} },
  });

  await tapTile('Bodies', 'Boiler');
  await tapTile('Legs', 'Plodders');
  await pressButton('Save');
  await emitAppStateChange('active');
  await advanceTime(OBSERVATION_DURATION_MS);

  expect(await services.networkMonitor.readIsConnected()).toBe(true);
  expect(services.cloudApi.requests).toEqual([]);
  expect(fetchMock).not.toHaveBeenCalled();
});
