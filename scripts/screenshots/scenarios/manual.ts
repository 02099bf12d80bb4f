import type { Page } from '@playwright/test';

import { passParentGate } from '../../../e2e/support/parentGate';
import { tapButton } from '../../../e2e/support/touch';
import { matchLabel } from '../matchLabel';
import type { Scenario } from '../Scenario';

const LABELS = {
  readAloud: matchLabel(({ manual }) => manual.readAloud),
  webCopy: matchLabel(({ account }) => account.webCopy.open),
};

const QUERY = { sample: true, profile: 'Mia' } as const;
const PAGE_QUERY = { ...QUERY, screen: 'ManualPage' };
const SCROLL_DURATION_MS = 500;

async function scrollText(page: Page, distance: number) {
  const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
  await page.mouse.move(0.75 * width, 0.6 * height);
  await page.mouse.wheel(0, distance);
  await page.waitForTimeout(SCROLL_DURATION_MS);
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'contents',
    query: { ...QUERY, screen: 'ManualContents' },
    async runSteps(page, captureFrame) {
      await captureFrame('start');
      await scrollText(page, 2000);
    },
  },
  {
    name: 'web-copy-failed',
    query: { ...QUERY, screen: 'ManualContents' },
    preparePage: (page) =>
      page.addInitScript('window.open = () => { throw new Error("No browser"); };'),
    async runSteps(page) {
      await tapButton(page, LABELS.webCopy);
      await passParentGate(page);
    },
  },
  { name: 'chapter-legs', query: { ...QUERY, screen: 'ManualChapter', chapter: 'legs' } },
  { name: 'chapter-gizmos', query: { ...QUERY, screen: 'ManualChapter', chapter: 'gizmos' } },
  {
    name: 'part-read-aloud',
    query: { ...PAGE_QUERY, page: 'back-butterfly' },
    // A headless browser has no voice, so a real utterance would end at once.
    preparePage: (page) => page.addInitScript('speechSynthesis.speak = () => {};'),
    runSteps: (page) => tapButton(page, LABELS.readAloud),
  },
  { name: 'part-heavy', query: { ...PAGE_QUERY, page: 'torso-safe' } },
  {
    name: 'gizmo',
    query: { ...PAGE_QUERY, page: 'gizmo-tentacle' },
    async runSteps(page, captureFrame) {
      await captureFrame('start');
      await scrollText(page, 900);
    },
  },
  {
    name: 'tools-builder',
    query: { ...PAGE_QUERY, page: 'tools-builder' },
    runSteps: (page) => scrollText(page, 700),
  },
  {
    name: 'tools-arena',
    query: { ...PAGE_QUERY, page: 'tools-arena' },
    runSteps: (page) => scrollText(page, 380),
  },
  { name: 'tools-badges', query: { ...PAGE_QUERY, page: 'tools-badges' } },
  { name: 'tools-replay', query: { ...PAGE_QUERY, page: 'tools-replay' } },
  {
    name: 'tools-free-play',
    query: { ...PAGE_QUERY, page: 'tools-freePlay' },
    runSteps: (page) => scrollText(page, 2000),
  },
  { name: 'ethics', query: { ...PAGE_QUERY, page: 'ethics-kindness' } },
];
