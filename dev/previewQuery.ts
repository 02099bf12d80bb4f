import { z } from 'zod';

import { ARENA_IDS } from '@/domain/records';

/** Dispatching this event on `window` switches the active profile to the other reading mode. */
export const READING_MODE_EVENT_NAME = 'togglereadingmode';

const flagSchema = z.string().transform(() => true as const);

const previewQuerySchema = z
  .object({
    /** Adds the sample family to storage. */
    sample: flagSchema,
    /** On the TV, changes the account that `sample` provides. */
    account: z.enum(['signedOut', 'loading', 'empty']),
    /** Simulates the safe-area insets of a device with the window's shape. */
    insets: flagSchema,
    /** Replaces the browser's language. */
    locale: z.string(),
    /** Makes every storage read or write fail, or every row have a newer format version. */
    storage: z.enum(['unreadable', 'full', 'newer']),
    /** Makes the microphone deny permission, capture silence or be interrupted. */
    microphone: z.enum(['denied', 'blocked', 'silent', 'interrupted']),
    /** Makes the capture of a sticker fail or never end. */
    capture: z.enum(['failed', 'pending']),
    /** Nickname of the sample profile to select. */
    profile: z.string(),
    /** Name of the route to open. */
    screen: z.string(),
    /** Name of the sample robot to pass as `robotId`. */
    robot: z.string(),
    arena: z.enum(ARENA_IDS),
    /** Id of a chapter or a page of the manual. */
    chapter: z.string(),
    page: z.string(),
    /** Passed to the Arena as `shouldStart`. */
    start: flagSchema,
  })
  .partial();

export type PreviewQuery = z.infer<typeof previewQuerySchema>;

export function parsePreviewQuery(search: string): PreviewQuery {
  return previewQuerySchema.parse(Object.fromEntries(new URLSearchParams(search)));
}
