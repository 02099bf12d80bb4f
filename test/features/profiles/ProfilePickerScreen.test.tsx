import { fireEventAsync, screen } from '@testing-library/react-native';

import { createGreetingScene, drawGreetingScene } from '@/features/profiles/scene/greetingScene';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';

import { findWorkletViolations } from '../../support/findWorkletViolations';
import { passParentGate } from '../../support/parentGate';
import { createTestProfile } from '../../support/recordFactories';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

// With real timers the picker's animation would run a frame every millisecond.
jest.useFakeTimers();

const TEXT_PROFILE = createTestProfile({ nickname: 'Mia' });
const ICONS_PROFILE = createTestProfile({ nickname: 'Theo', readingMode: 'icons' });
const PROFILES = [TEXT_PROFILE, ICONS_PROFILE];

test("opens the Showroom of a tile's profile", async () => {
  const { stores } = await renderApp({ profiles: PROFILES });

  await pressButton('Theo');

  expect(screen.getByTestId('ShowroomScreen')).toBeOnTheScreen();
  expect(stores.sessionStore.getState().activeProfileId).toBe(ICONS_PROFILE.id);
});

test('keeps the first profile when two tiles are tapped together', async () => {
  const { stores } = await renderApp({ profiles: PROFILES });
  const secondTile = screen.getByRole('button', { name: 'Theo' });

  await pressButton('Mia');
  await fireEventAsync.press(secondTile);

  expect(stores.sessionStore.getState().activeProfileId).toBe(TEXT_PROFILE.id);
});

test('has a tile for each of eleven profiles, and the add tile', async () => {
  const profiles = Array.from({ length: 11 }, () => createTestProfile({ nickname: 'Mia' }));

  await renderApp({ profiles });

  expect(screen.getAllByRole('button', { name: /Mia|Add a builder/ })).toHaveLength(12);
});

test.each([
  { condition: 'one profile reads', profiles: PROFILES, labelCount: 1 },
  { condition: 'no profile reads', profiles: [ICONS_PROFILE], labelCount: 0 },
])('displays $labelCount questions when $condition', async ({ profiles, labelCount }) => {
  await renderApp({ profiles });

  expect(screen.queryAllByText('Who is building?')).toHaveLength(labelCount);
});

test('speaks at the gate to a pre-reader after a reader has played', async () => {
  const { services } = await renderApp({ profiles: PROFILES, activeProfile: TEXT_PROFILE });

  await pressButton('Add a builder');

  expect(services.speech.spokenTexts).toEqual(['Ask a grown-up']);
});

describe.each([
  { label: 'Add a builder', screenId: 'ProfileEditorScreen' },
  { label: 'For grown-ups', screenId: 'ParentAreaScreen' },
])('$label', ({ label, screenId }) => {
  test(`opens ${screenId} after a pass`, async () => {
    await renderApp({ profiles: PROFILES });

    await pressButton(label);
    await passParentGate();

    expect(screen.getByTestId(screenId)).toBeOnTheScreen();
  });

  test('stays on the picker when the gate is closed', async () => {
    await renderApp({ profiles: PROFILES });

    await pressButton(label);
    await pressButton('Close');

    expect(screen.getByTestId('ProfilePickerScreen')).toBeOnTheScreen();
  });
});

test('draws the first-launch scene only with values that the UI runtime accepts', () => {
  const scene = createGreetingScene(SKIA_GRAPHICS, { x: 0, y: 0, width: 390, height: 380 });

  expect(findWorkletViolations([drawGreetingScene, scene])).toEqual([]);
});
