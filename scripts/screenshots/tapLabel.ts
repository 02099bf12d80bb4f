import type { Page } from '@playwright/test';

import { tapButton } from '../../e2e/support/touch';
import { matchLabel } from './matchLabel';

/** Taps the button that has the selected label in either language. */
export function tapLabel(page: Page, selectLabel: Parameters<typeof matchLabel>[0]): Promise<void> {
  return tapButton(page, matchLabel(selectLabel));
}
