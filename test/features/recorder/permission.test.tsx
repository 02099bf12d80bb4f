import { act, screen } from '@testing-library/react-native';

import { emitAppStateChange } from '../../support/emitAppStateChange';
import { uninstallFakeFrameClock } from '../../support/fakeFrameClock';
import { passParentGate } from '../../support/parentGate';
import { pressButton } from '../../support/userActions';
import { renderRecorder } from './renderRecorder';

const ASK_AGAIN_LABEL = 'Ask for the microphone again';

afterEach(uninstallFakeFrameClock);

test.each(['text', 'icons'] as const)(
  'asks for a grown-up before the system prompt in %s mode',
  async (readingMode) => {
    const { microphone } = await renderRecorder({ permission: 'undetermined', readingMode });

    expect(screen.getByText('Ask a grown-up')).toBeOnTheScreen();
    expect(microphone.state.promptCount).toBe(0);
  },
);

test('waits for a tap on Record after the prompt is accepted', async () => {
  const { microphone } = await renderRecorder({ permission: 'undetermined' });

  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
  expect(microphone.state.isCapturing).toBe(false);
});

test('says that it cannot hear after the prompt is refused', async () => {
  const { microphone } = await renderRecorder({ permission: 'undetermined' });
  microphone.state.promptResponse = 'blocked';

  await pressButton('Continue');

  expect(screen.getByText("I can't hear you")).toBeOnTheScreen();
});

test('can prompt again while the system allows it', async () => {
  await renderRecorder({ permission: 'denied' });

  await pressButton(ASK_AGAIN_LABEL);

  expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
});

test('offers no second prompt for a blocked permission', async () => {
  await renderRecorder({ permission: 'blocked' });

  expect(screen.queryByRole('button', { name: ASK_AGAIN_LABEL })).toBeNull();
});

test('opens the settings after the parent gate', async () => {
  const { microphone } = await renderRecorder({ permission: 'blocked' });

  await pressButton('Settings');
  await passParentGate();

  expect(microphone.state.openSettingsCount).toBe(1);
});

test('does not open the settings when the gate is closed', async () => {
  const { microphone } = await renderRecorder({ permission: 'blocked' });

  await pressButton('Settings');
  await pressButton('Close');

  expect(microphone.state.openSettingsCount).toBe(0);
});

test('does not open the settings while the draft cannot be stored', async () => {
  const { microphone, storage, stores, robot } = await renderRecorder({ permission: 'blocked' });
  storage.setWriteError(new Error('Storage is full'));
  await act(async () => stores.drafts.updateDraft(robot.id, { colorScheme: 3 }));

  await pressButton('Settings');
  await passParentGate();

  expect(microphone.state.openSettingsCount).toBe(0);
  expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
});

test('checks the permission again when the app returns to the foreground', async () => {
  const { microphone } = await renderRecorder({ permission: 'blocked' });
  await emitAppStateChange('background');
  microphone.state.permission = 'granted';

  await emitAppStateChange('active');

  expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
});
