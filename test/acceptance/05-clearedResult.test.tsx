import { screen } from '@testing-library/react-native';

import { tapTile } from '../features/builder/renderBuilder';
import { uninstallFakeFrameClock } from '../support/fakeFrameClock';
import { createTestResult } from '../support/recordFactories';
import { renderRobotDetail } from '../support/showroom';
import { pressButton } from '../support/userActions';

afterEach(uninstallFakeFrameClock);

test('check 5: Detail shows no result after the legs of a tested robot are swapped', async () => {
  const lastTest = createTestResult({ walked: true, distanceM: 3.2 });
  await renderRobotDetail({ robotFields: { lastTest } });
  expect(screen.getByLabelText(/^Last test/)).toBeOnTheScreen();

  await pressButton('Edit');
  await tapTile('Legs', 'Clip-clop');
  await pressButton('Save');

  expect(screen.getByTestId('RobotDetailScreen')).toBeVisible();
  expect(screen.queryByLabelText(/^Last test/)).toBeNull();
});
