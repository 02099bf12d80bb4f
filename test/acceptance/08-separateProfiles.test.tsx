import { uninstallFakeFrameClock } from '../support/fakeFrameClock';
import { renderShowroom } from '../support/showroom';
import { pressButton, queryButton } from '../support/userActions';

const ROBOT_LABEL = /^[^,]+, pedestal \d+$/;

afterEach(uninstallFakeFrameClock);

test("check 8: a robot built in one profile is not in another profile's Showroom", async () => {
  await renderShowroom({ robotCount: 0 });
  await pressButton('New robot');
  await pressButton('Surprise robot');
  await pressButton('Save');
  await pressButton('Back');
  expect(queryButton(ROBOT_LABEL)).toBeOnTheScreen();

  await pressButton('Switch profile');
  await pressButton('Theo');

  expect(queryButton('Build a robot for pedestal 1')).toBeOnTheScreen();
  expect(queryButton(ROBOT_LABEL)).toBeNull();
});
