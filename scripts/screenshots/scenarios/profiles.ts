import type { Page } from '@playwright/test';

import { createFakeStorage } from '../../../test/fakes/createFakeStorage';
import { createTestProfile } from '../../../test/support/recordFactories';
import { seedProfile } from '../../../test/support/seedStorage';
import { matchLabel } from '../matchLabel';
import type { Scenario } from '../Scenario';
import { tapLabel } from '../tapLabel';

const NICKNAMES = ['Ava', 'Maximiliano', 'Noor', 'Kai', 'Mia', 'Theo', 'Nguyễn', 'Zoë', 'Sam'];

const CREATE_QUERY = { sample: true, screen: 'ProfileEditor' } as const;
const EDIT_QUERY = { ...CREATE_QUERY, profile: 'Mia' } as const;

/** Writes the profiles to `localStorage`, where AsyncStorage keeps its rows in a browser. */
function seedProfiles(page: Page, profileCount: number) {
  const storage = createFakeStorage();
  NICKNAMES.slice(0, profileCount).forEach((nickname, avatarColor) =>
    seedProfile(storage, { profile: createTestProfile({ nickname, avatarColor }) }),
  );
  return page.addInitScript(
    (rows) => rows.forEach(([key, value]) => localStorage.setItem(key, value)),
    [...storage.rows],
  );
}

export const SCENARIOS: Scenario[] = [
  { name: 'first-launch', query: {} },
  { name: 'picker', query: { sample: true } },
  { name: 'picker-one', query: {}, preparePage: (page) => seedProfiles(page, 1) },
  { name: 'picker-many', query: {}, preparePage: (page) => seedProfiles(page, NICKNAMES.length) },
  { name: 'create-first', query: { screen: 'ProfileEditor' } },
  { name: 'create', query: CREATE_QUERY },
  { name: 'edit', query: EDIT_QUERY },
  {
    name: 'nickname-refused',
    query: CREATE_QUERY,
    runSteps: async (page) => {
      await page
        .getByRole('radio', { name: matchLabel(({ profiles }) => profiles.avatar.names.blueberry) })
        .tap();
      await page.getByRole('textbox').fill('Leo!');
    },
  },
  {
    name: 'discard',
    query: CREATE_QUERY,
    runSteps: async (page) => {
      await page.getByRole('textbox').fill('Leo');
      await tapLabel(page, ({ common }) => common.back);
    },
  },
  {
    name: 'delete',
    query: EDIT_QUERY,
    runSteps: (page) => tapLabel(page, ({ profiles }) => profiles.editor.delete),
  },
];
