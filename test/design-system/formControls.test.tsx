import { screen } from '@testing-library/react-native';
import Bot from 'lucide-react-native/icons/bot';
import { AccessibilityInfo } from 'react-native';

import { SettingsRow, TextField } from '@/design-system';

import { renderInDesignSystem } from '../support/renderInDesignSystem';
import { pressButton } from '../support/userActions';

describe('SettingsRow', () => {
  test('includes its value in the accessibility label', () => {
    renderInDesignSystem(<SettingsRow icon={Bot} label="Mia" value="12" onPress={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Mia, 12' })).toBeOnTheScreen();
  });

  test('exposes the state of its switch', () => {
    renderInDesignSystem(
      <SettingsRow icon={Bot} label="Sound" toggle={{ isOn: true, onChange: jest.fn() }} />,
    );

    expect(screen.getByRole('switch', { name: 'Sound' })).toBeChecked();
  });

  test.each([true, false])('inverts isOn %s when pressed', async (isOn) => {
    const onChange = jest.fn();
    renderInDesignSystem(<SettingsRow icon={Bot} label="Sound" toggle={{ isOn, onChange }} />);

    await pressButton('Sound', 'switch');

    expect(onChange).toHaveBeenCalledWith(!isOn);
  });
});

describe('TextField', () => {
  test('displays its error even while labels are hidden', () => {
    renderInDesignSystem(<TextField label="Name" errorMessage="Too long" />, { hasLabels: false });

    expect(screen.getByRole('alert')).toHaveTextContent('Too long');
  });

  test('announces a new error to screen readers', () => {
    renderInDesignSystem(<TextField label="Name" />);

    screen.rerender(<TextField label="Name" errorMessage="Type a name" />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Type a name');
  });
});
