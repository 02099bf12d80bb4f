import { getSocket, getTile, openTab } from './support/builder';
import { openPreview } from './support/preview';
import { expect, test } from './support/test';
import { dragByTouch, tapButton } from './support/touch';

const FLOOR_POINT = { x: 30, y: 560 };

test('builds a robot by dragging parts and saves it', async ({ page }) => {
  await openPreview(page, { sample: true, profile: 'Zoë', screen: 'Builder' });

  await test.step('a drag from the tray attaches a part', async () => {
    await dragByTouch(page, getTile(page, 'Boiler'), getSocket(page, 'Body'));
    await expect(getSocket(page, 'Body')).toHaveAccessibleName('Body: Boiler');
  });

  await test.step('a drag onto a filled socket swaps the part', async () => {
    await openTab(page, 'Legs');
    await getTile(page, 'Plodders').tap();
    await expect(getSocket(page, 'Legs')).toHaveAccessibleName('Legs: Plodders');
    await dragByTouch(page, getTile(page, 'Skates'), getSocket(page, 'Legs'));
    await expect(getSocket(page, 'Legs')).toHaveAccessibleName('Legs: Skates');
  });

  await test.step('a drag across the robot moves an arm', async () => {
    await openTab(page, 'Arms');
    await dragByTouch(page, getTile(page, 'Pincher'), getSocket(page, 'Left arm'));
    await expect(getSocket(page, 'Left arm')).toHaveAccessibleName('Left arm: Pincher');
    await dragByTouch(page, getSocket(page, 'Left arm'), getSocket(page, 'Right arm'));
    await expect(getSocket(page, 'Right arm')).toHaveAccessibleName('Right arm: Pincher');
  });

  await test.step('a drag off the robot removes a part', async () => {
    await dragByTouch(page, getSocket(page, 'Right arm'), FLOOR_POINT);
    await expect(getSocket(page, 'Right arm')).toHaveAccessibleName('Right arm: empty');
  });

  await test.step('a sideways drag only scrolls the tray', async () => {
    await dragByTouch(page, getTile(page, 'Snip snap'), getTile(page, 'Pincher'));
    await expect(getTile(page, 'Pincher')).not.toBeInViewport();
    await expect(getSocket(page, 'Right arm')).toHaveAccessibleName('Right arm: empty');
  });

  await tapButton(page, 'Save');
  await expect(page.getByTestId('RobotDetailScreen')).toBeVisible();
});
