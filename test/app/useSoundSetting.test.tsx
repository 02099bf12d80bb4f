import { act } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test.each([true, false])('follows a change of isSoundEnabled to %s', async (isSoundEnabled) => {
  const { services, stores } = await renderApp();
  await act(async () => stores.settings.updateSettings({ isSoundEnabled: !isSoundEnabled }));

  await act(async () => stores.settings.updateSettings({ isSoundEnabled }));

  expect(services.audioPlayback.state.isMuted).toBe(!isSoundEnabled);
});

test('mutes playback at launch when the stored switch is off', async () => {
  const { services, stores, restartApp } = await renderApp();
  await act(async () => stores.settings.updateSettings({ isSoundEnabled: false }));
  services.audioPlayback.setMuted(false);

  await restartApp();

  expect(services.audioPlayback.state.isMuted).toBe(true);
});
