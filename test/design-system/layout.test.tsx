import { renderHook, screen } from '@testing-library/react-native';

import { BottomPanel, ScreenLayout, useWindowLayout } from '@/design-system';

import { renderInDesignSystem } from '../support/renderInDesignSystem';
import { TEST_INSETS } from '../support/testInsets';
import { setWindowSize } from '../support/userActions';

test.each([
  { width: 390, height: 844, isTablet: false, isLandscape: false, control: 56 },
  { width: 820, height: 1180, isTablet: true, isLandscape: false, control: 72 },
  { width: 1180, height: 820, isTablet: true, isLandscape: true, control: 72 },
  { width: 375, height: 1180, isTablet: false, isLandscape: false, control: 56 },
])('classifies a window of $width by $height', ({ width, height, control, ...expected }) => {
  const { result } = renderHook(useWindowLayout);

  setWindowSize({ width, height });

  expect(result.current).toMatchObject({ ...expected, sizes: { control } });
});

test('keeps the content inside all four insets', () => {
  renderInDesignSystem(<ScreenLayout />);

  expect(screen.getByTestId('safe-area')).toHaveStyle({
    marginTop: TEST_INSETS.top,
    marginRight: TEST_INSETS.right,
    marginBottom: TEST_INSETS.bottom,
    marginLeft: TEST_INSETS.left,
  });
});

test('moves the bottom inset into the panel in portrait', () => {
  renderInDesignSystem(<ScreenLayout panel={<BottomPanel />} />);

  expect(screen.getByTestId('safe-area')).toHaveStyle({ marginBottom: 0 });
  expect(screen.getByTestId('panel')).toHaveStyle({ paddingBottom: TEST_INSETS.bottom });
});

test('moves the right inset into the panel in landscape', () => {
  renderInDesignSystem(<ScreenLayout panel={<BottomPanel />} />);

  setWindowSize({ width: 1180, height: 820 });

  expect(screen.getByTestId('safe-area')).toHaveStyle({
    marginRight: 0,
    marginBottom: TEST_INSETS.bottom,
  });
  expect(screen.getByTestId('panel')).toHaveStyle({
    paddingRight: TEST_INSETS.right,
    paddingTop: TEST_INSETS.top,
  });
});
