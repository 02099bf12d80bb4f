import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ChapterId } from '@/domain/manual';
import type { ArenaId } from '@/domain/records';

export type RouteParams = {
  ProfilePicker: undefined;
  /** Creates a profile when `profileId` is absent. */
  ProfileEditor: { profileId?: string };
  ParentArea: undefined;
  PrivacyNotice: undefined;
  /** Shows the robots of the active profile. */
  Showroom: { focusSlot?: number };
  RobotDetail: { robotId: string; arenaId?: ArenaId };
  /** Builds a new robot when `robotId` is absent. */
  Builder: { robotId?: string; arenaId?: ArenaId };
  Arena: { robotId: string; arenaId?: ArenaId; shouldStart?: boolean };
  Dance: { robotId: string };
  /** Changes the sound of the robot's draft. `robotId` may be that of a new robot. */
  Recorder: { robotId: string };
  StickerMaker: { robotId: string };
  ManualContents: undefined;
  ManualChapter: { chapterId: ChapterId };
  /** The `pageId` of a part's page is the part's id. */
  ManualPage: { pageId: string };
};

export type RouteName = keyof RouteParams;

/** A route name with its parameters. */
export type AppRoute = {
  [Name in RouteName]: RouteParams[Name] extends undefined
    ? { name: Name }
    : { name: Name; params: RouteParams[Name] };
}[RouteName];

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
