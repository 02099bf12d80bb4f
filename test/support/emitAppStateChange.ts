import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls the listeners that are still subscribed to the preset's mock of `AppState`. */
export async function emitAppStateChange(appState: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    ([eventType], index) =>
      eventType === 'change' && results[index]?.value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(appState)));
}
