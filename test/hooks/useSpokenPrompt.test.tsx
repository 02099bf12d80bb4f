import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import { useState } from 'react';

import { TapTarget } from '@/design-system';
import type { ReadingMode } from '@/domain/records';
import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';
import { AppStack } from '@/navigation/AppStack';
import type { RouteParams, ScreenProps } from '@/navigation/routes';

import { createTestProfile } from '../support/recordFactories';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

jest.mock('@/navigation/AppStack', () => ({ AppStack: jest.fn() }));

const Stack = createNativeStackNavigator<RouteParams>();

function PromptScreen({ navigation }: ScreenProps<'ProfilePicker'>) {
  const [requestCount, setRequestCount] = useState(0);
  useSpokenPrompt(requestCount > 0 ? 'Add a body' : null, requestCount);

  return (
    <>
      <TapTarget accessibilityLabel="Prompt" onPress={() => setRequestCount(requestCount + 1)} />
      <TapTarget accessibilityLabel="Leave" onPress={() => navigation.navigate('ParentArea')} />
    </>
  );
}

function renderPromptScreen(readingMode: ReadingMode) {
  jest.mocked(AppStack).mockImplementation(() => (
    <Stack.Navigator>
      <Stack.Screen name="ProfilePicker" component={PromptScreen} />
      <Stack.Screen name="ParentArea">{() => null}</Stack.Screen>
    </Stack.Navigator>
  ));
  const profile = createTestProfile({ readingMode });
  return renderApp({ profiles: [profile], activeProfile: profile });
}

test('speaks in icons mode', async () => {
  const { services } = await renderPromptScreen('icons');

  await pressButton('Prompt');

  expect(services.speech.getActiveText()).toBe('Add a body');
});

test('speaks before a profile is selected when one uses icons mode', async () => {
  const { services, stores } = await renderPromptScreen('icons');
  await act(async () => stores.session.selectProfile(null));

  await pressButton('Prompt');

  expect(services.speech.getActiveText()).toBe('Add a body');
});

test('is silent in text mode', async () => {
  const { services } = await renderPromptScreen('text');

  await pressButton('Prompt');

  expect(services.speech.spokenTexts).toEqual([]);
});

test('is silent while the speech setting is off', async () => {
  const { services, stores } = await renderPromptScreen('icons');
  await act(async () => stores.settings.updateSettings({ isSpeechEnabled: false }));

  await pressButton('Prompt');

  expect(services.speech.spokenTexts).toEqual([]);
});

test('repeats when repeatKey changes', async () => {
  const { services } = await renderPromptScreen('icons');
  await pressButton('Prompt');

  await pressButton('Prompt');

  expect(services.speech.spokenTexts).toHaveLength(2);
});

test('stops when another screen opens', async () => {
  const { services } = await renderPromptScreen('icons');
  await pressButton('Prompt');

  await pressButton('Leave');

  expect(services.speech.getActiveText()).toBeNull();
});
