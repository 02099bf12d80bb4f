import { fireEventAsync, screen } from '@testing-library/react-native';

import { findPlacement, flipPart, placePart } from '@/domain/placementEdits';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import type { PartPlacement } from '@/domain/slots';

import { pressButton } from '../../support/userActions';
import { renderBuilderOnly, tapTile } from './renderBuilder';
import { getSocketPoint, tapScene } from './touchActions';

const { walker, runner } = SAMPLE_BUILDS;
/** A socket's label contains a colon, and a tile's does not. */
const HINTED_TILE_NAME = /^[^:]+, hint$/;
const HINTED_SOCKET_NAME = /: .+, hint$/;
/** The last tile of its tab. A plain tap would put it in `extra1`. */
const LEVEL_HINT: PartPlacement = { partId: 'extra-level', slot: 'extra2', flipped: false };

jest.useFakeTimers();

test('highlights the socket and the tile, and leaves the change to the child', async () => {
  const { getDesign } = await renderBuilderOnly({
    savedParts: runner,
    hintedPlacement: LEVEL_HINT,
  });

  expect(screen.getByRole('button', { name: 'Front extra: empty, hint' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: HINTED_TILE_NAME })).toBeOnTheScreen();
  expect(getDesign().parts).toEqual(runner);
});

test.each([
  { action: 'fills the hinted socket', savedParts: runner, hintedPlacement: LEVEL_HINT },
  {
    action: 'replaces the hinted arm',
    savedParts: walker,
    hintedPlacement: { partId: 'arm-balloon', slot: 'armR', flipped: false },
  },
  {
    action: 'flips a part that is already in use',
    savedParts: flipPart(walker, 'legs'),
    hintedPlacement: { partId: 'legs-piston', slot: 'legs', flipped: false },
  },
] as const)('a tap on the hinted tile $action', async ({ savedParts, hintedPlacement }) => {
  const { getDesign } = await renderBuilderOnly({ savedParts, hintedPlacement });

  await pressButton(HINTED_TILE_NAME);

  expect(getDesign().parts).toEqual(placePart(savedParts, hintedPlacement));
});

test('a double tap on the hinted tile places the part once', async () => {
  const { getDesign } = await renderBuilderOnly({
    savedParts: runner,
    hintedPlacement: LEVEL_HINT,
  });
  const tile = screen.getByRole('button', { name: HINTED_TILE_NAME });

  await fireEventAsync.press(tile);
  await fireEventAsync.press(tile);

  expect(getDesign().parts).toEqual(placePart(runner, LEVEL_HINT));
});

test('a tap on the empty hinted socket places the part, whichever tab is open', async () => {
  const { getDesign } = await renderBuilderOnly({
    savedParts: runner,
    hintedPlacement: LEVEL_HINT,
  });
  await pressButton('Heads', 'tab');

  await tapScene(getSocketPoint('Front extra'));

  expect(getDesign().parts).toEqual(placePart(runner, LEVEL_HINT));
});

test('makes the hinted placement in an earlier draft, and keeps its other changes', async () => {
  const { stores, robotId, restartApp } = await renderBuilderOnly({ savedParts: runner });
  await tapTile('Heads', 'Telly');
  const draftParts = stores.drafts.getDesign(robotId).parts;
  const app = await restartApp({
    route: { name: 'Builder', params: { robotId, hintedPlacement: LEVEL_HINT } },
  });

  await pressButton(HINTED_TILE_NAME);

  expect(app.stores.drafts.getDesign(robotId).parts).toEqual(placePart(draftParts, LEVEL_HINT));
});

test('lets the child choose another part', async () => {
  const hintedPlacement = { partId: 'legs-pony', slot: 'legs', flipped: false } as const;
  const { getDesign } = await renderBuilderOnly({ savedParts: runner, hintedPlacement });

  await tapTile('Legs', 'Skates');

  expect(findPlacement(getDesign().parts, 'legs')?.partId).toBe('legs-skates');
});

test('highlights the socket only while the robot lacks the hinted part', async () => {
  await renderBuilderOnly({ savedParts: runner, hintedPlacement: LEVEL_HINT });
  await pressButton(HINTED_TILE_NAME);
  expect(screen.queryByRole('button', { name: HINTED_SOCKET_NAME })).toBeNull();

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: HINTED_SOCKET_NAME })).toBeOnTheScreen();
});

test('opens the tab of the responsible part without a hint', async () => {
  await renderBuilderOnly({ savedParts: runner, arenaId: 'sky', traySlot: 'back' });

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Backs');
});
