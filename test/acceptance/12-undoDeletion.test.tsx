import { advanceTime, uninstallFakeFrameClock } from '../support/fakeFrameClock';
import { deleteRobot, renderShowroom } from '../support/showroom';
import { pressButton, queryButton } from '../support/userActions';

afterEach(uninstallFakeFrameClock);

test('check 12: undo within 10 s restores a deleted robot to the same slot', async () => {
  await renderShowroom({ robotCount: 3 });
  // Frees a lower slot, which a robot that is added anew would take.
  await deleteRobot('Robot 1');
  await advanceTime(10_500);
  await deleteRobot('Robot 2');
  await advanceTime(9500);
  expect(queryButton('Robot 2, pedestal 2')).toBeNull();

  await pressButton('Undo');
  await advanceTime(1000);

  expect(queryButton('Robot 2, pedestal 2')).toBeOnTheScreen();
});
