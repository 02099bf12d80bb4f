import type { Page } from '@playwright/test';

import type { PreviewQuery } from '../../dev/previewQuery';

/** Each file in `scenarios/` exports `SCENARIOS: Scenario[]`. */
export type Scenario = {
  name: string;
  query: PreviewQuery;
  /** Opens the TV app. Such a scenario runs only at the TV sizes, and no other does. */
  isTv?: boolean;
  /** Turns Reduce Motion off. It is on by default, so that no image shows a transition half done. */
  hasMotion?: boolean;
  /** Runs before the preview opens, for example to set the clock or add an init script. */
  preparePage?: (page: Page) => Promise<unknown>;
  /** Brings the page into the state to capture. `captureFrame` saves an intermediate image. */
  runSteps?: (page: Page, captureFrame: (suffix: string) => Promise<void>) => Promise<unknown>;
};
