import type { AppRoute } from '@/navigation/routes';

import type { PreviewQuery } from './previewQuery';
import { getSampleProfile, getSampleRobot } from './sampleFamily';

/** Returns the route that `query` names, with every parameter that `query` supplies. */
export function getPreviewRoute(query: PreviewQuery): AppRoute {
  const robot = query.robot === undefined ? undefined : getSampleRobot(query.robot);
  const params = {
    profileId: query.profile && getSampleProfile(query.profile).id,
    robotId: robot?.id,
    focusSlot: robot?.showroomSlot,
    arenaId: query.arena,
    shouldStart: query.start,
    chapterId: query.chapter,
    pageId: query.page,
  };
  // The name is unchecked text: the navigator drops a route whose name it does not know.
  return { name: query.screen ?? 'ProfilePicker', params } as AppRoute;
}
