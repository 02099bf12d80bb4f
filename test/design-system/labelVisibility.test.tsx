import { screen } from '@testing-library/react-native';
import Play from 'lucide-react-native/icons/play';

import { ActionTile, HintCallout, PrimaryButton, TextField, ThemeScope } from '@/design-system';

import { renderInDesignSystem } from '../support/renderInDesignSystem';

const LABELED_ELEMENTS = {
  PrimaryButton: <PrimaryButton icon={Play} label="Go" onPress={jest.fn()} />,
  ActionTile: <ActionTile icon={Play} tone="info" label="Go" onPress={jest.fn()} />,
  HintCallout: <HintCallout message="Go" pictogram={<Play />} />,
  TextField: <TextField label="Go" />,
};

describe.each(Object.entries(LABELED_ELEMENTS))('%s', (_name, element) => {
  test('displays its label while labels are visible', () => {
    renderInDesignSystem(element);

    expect(screen.getByText('Go')).toBeOnTheScreen();
  });

  test('keeps only its accessibility label while labels are hidden', () => {
    renderInDesignSystem(element, { hasLabels: false });

    expect(screen.queryByText('Go')).toBeNull();
    expect(screen.getByLabelText('Go')).toBeOnTheScreen();
  });

  test('always displays its label in the parent theme', () => {
    renderInDesignSystem(<ThemeScope theme="parent">{element}</ThemeScope>, { hasLabels: false });

    expect(screen.getByText('Go')).toBeOnTheScreen();
  });
});
