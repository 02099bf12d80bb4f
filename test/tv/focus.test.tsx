import { render, screen } from '@testing-library/react-native';

import { getScrollTarget } from '../../tv/focus/useRowPositions';
import { deviceFocusEngine } from '../../tv/services/deviceFocusEngine';

test.each([
  { focusedIndex: 0, itemCount: 1, expectedTarget: 0 },
  { focusedIndex: 0, itemCount: 3, expectedTarget: 1 },
  { focusedIndex: 0, itemCount: 60, expectedTarget: 1.5 },
  { focusedIndex: 30, itemCount: 60, expectedTarget: 30 },
  { focusedIndex: 59, itemCount: 60, expectedTarget: 57.5 },
])(
  'scrolls to $expectedTarget for index $focusedIndex of $itemCount items',
  ({ focusedIndex, itemCount, expectedTarget }) => {
    expect(getScrollTarget(focusedIndex, itemCount)).toBe(expectedTarget);
  },
);

test('makes a row a native focus guide that traps left and right', () => {
  render(<deviceFocusEngine.Group isRow testID="row" />);

  expect(screen.getByTestId('row').props).toMatchObject({
    autoFocus: true,
    trapFocusLeft: true,
    trapFocusRight: true,
  });
});
