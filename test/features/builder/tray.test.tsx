import { screen, within } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';

import { pressButton, setWindowSize } from '../../support/userActions';
import { renderBuilderOnly } from './renderBuilder';

const PHONE = { width: 390, height: 844 };
const LANDSCAPE_TABLET = { width: 1180, height: 820 };

jest.useFakeTimers();

test('mounts only the tiles in view when it opens', async () => {
  await renderBuilderOnly();

  expect(within(screen.getByTestId('part-tray')).getAllByRole('button')).toHaveLength(4);
});

test('marks the part in use', async () => {
  await renderBuilderOnly({ savedParts: SAMPLE_BUILDS.walker });

  const tile = within(screen.getByTestId('part-tray')).getByRole('button', { selected: true });

  expect(tile).toHaveAccessibleName('Telly');
});

test('names the traits of a part', async () => {
  await renderBuilderOnly();

  await pressButton('Legs', 'tab');

  expect(screen.getByRole('button', { name: 'Plodders, walks' })).toBeOnTheScreen();
});

test.each([
  { readingMode: 'text', expectedCount: 1 },
  { readingMode: 'icons', expectedCount: 0 },
] as const)('shows a name $expectedCount times in $readingMode mode', async (testCase) => {
  await renderBuilderOnly({ readingMode: testCase.readingMode });

  expect(screen.queryAllByText('Boiler')).toHaveLength(testCase.expectedCount);
});

test('is replaced by all nine swatches on a phone', async () => {
  await renderBuilderOnly();

  await pressButton('Colours');

  expect(screen.getAllByRole('radio')).toHaveLength(9);
  expect(screen.queryByTestId('part-tray')).toBeNull();
});

test('appears together with the swatches on a tablet', async () => {
  setWindowSize(LANDSCAPE_TABLET);

  await renderBuilderOnly();

  expect(screen.getAllByRole('radio')).toHaveLength(9);
  expect(screen.getByTestId('part-tray')).toBeOnTheScreen();
});

test.each([
  { direction: 'upwards in portrait', size: PHONE, expectedKey: 'activeOffsetYStart' },
  {
    direction: 'leftwards in landscape',
    size: LANDSCAPE_TABLET,
    expectedKey: 'activeOffsetXStart',
  },
])('starts a drag only $direction', async ({ size, expectedKey }) => {
  setWindowSize(size);

  await renderBuilderOnly();

  const configKeys = Object.keys(getByGestureTestId('drag-torso-boiler').config);
  expect(configKeys.filter((key) => key.startsWith('activeOffset'))).toEqual([expectedKey]);
});
