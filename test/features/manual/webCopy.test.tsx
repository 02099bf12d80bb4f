import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { installFakeFrameClock, uninstallFakeFrameClock } from '../../support/fakeFrameClock';
import { passParentGate } from '../../support/parentGate';
import { createTestProfile } from '../../support/recordFactories';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const openUrl = jest.mocked(Linking.openURL);

beforeEach(async () => {
  installFakeFrameClock();
  openUrl.mockReset().mockResolvedValue(undefined);
  await renderApp({ profiles: [createTestProfile()], route: { name: 'ManualContents' } });
  await pressButton('Get web copy');
});
afterEach(uninstallFakeFrameClock);

test("opens the server's manual after the parent gate", async () => {
  await passParentGate();

  expect(openUrl.mock.calls).toEqual([['https://cloud.test/manual']]);
});

test('opens nothing when the gate is closed', async () => {
  await pressButton('Close');

  expect(openUrl).not.toHaveBeenCalled();
});

test('says so when no browser can be opened', async () => {
  openUrl.mockRejectedValue(new Error('No activity found'));

  await passParentGate();

  expect(screen.getByText("Couldn't open the browser")).toBeOnTheScreen();
});
