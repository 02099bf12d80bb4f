import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ScreenFocusContext, useAndroidBackButton } from '@/design-system';

import { pressAndroidBackButton } from '../support/userActions';

function BackButtonListener({ onBackPress }: { onBackPress: () => void }) {
  useAndroidBackButton(onBackPress);
  return null;
}

test('a caller on a covered screen passes the press to the next listener', async () => {
  const receivers: string[] = [];
  render(
    <>
      <BackButtonListener onBackPress={() => receivers.push('focused')} />
      <ScreenFocusContext value={false}>
        <BackButtonListener onBackPress={() => receivers.push('covered')} />
      </ScreenFocusContext>
    </>,
  );

  await pressAndroidBackButton();

  expect(receivers).toEqual(Platform.OS === 'android' ? ['focused'] : []);
});
