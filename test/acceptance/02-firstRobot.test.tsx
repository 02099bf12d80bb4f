import { tapTile } from '../features/builder/renderBuilder';
import { uninstallFakeFrameClock } from '../support/fakeFrameClock';
import { renderShowroom } from '../support/showroom';
import { pressButton, queryButton } from '../support/userActions';

afterEach(uninstallFakeFrameClock);

test('check 2: a first robot with a torso and legs appears on pedestal 1', async () => {
  await renderShowroom({ robotCount: 0 });

  await pressButton('New robot');
  await tapTile('Bodies', 'Boiler');
  await tapTile('Legs', 'Plodders');
  await pressButton('Save');
  await pressButton('Back');

  expect(queryButton(/^[^,]+, pedestal 1$/)).toBeOnTheScreen();
});
