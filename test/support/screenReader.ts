import { act, screen } from '@testing-library/react-native';
import { Platform, type AccessibilityActionInfo } from 'react-native';

export type HostElement = ReturnType<typeof screen.getByRole>;

/** Returns the handler that a double tap calls under the platform's screen reader, if any. */
export function findActivationHandler({ props }: HostElement): (() => void) | undefined {
  if (Platform.OS === 'ios') {
    return props.onAccessibilityTap;
  }
  const actions: AccessibilityActionInfo[] = props.accessibilityActions ?? [];
  return actions.some(({ name }) => name === 'activate')
    ? () => props.onAccessibilityAction({ nativeEvent: { actionName: 'activate' } })
    : undefined;
}

export async function activateControl(name: string | RegExp, role = 'button'): Promise<void> {
  const handler = findActivationHandler(await screen.findByRole(role, { name }));
  if (!handler) {
    throw new Error(`The ${role} named ${name} has no activation handler`);
  }
  await act(async () => handler());
}
