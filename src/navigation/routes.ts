import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ChapterId } from '@/domain/manual';
import type { ArenaId } from '@/domain/records';
import type { PartPlacement, PartSlot } from '@/domain/slots';

/** Carried from a test through the Builder and Robot Detail to the next test. */
type RetestParams = {
  arenaId?: ArenaId;
  /** The parts that were last tested, which run translucent beside the new ones. */
  previousParts?: readonly PartPlacement[];
};

export type RouteParams = {
  ProfilePicker: undefined;
  /** Creates a profile when `profileId` is absent. */
  ProfileEditor: { profileId?: string };
  ParentArea: undefined;
  PrivacyNotice: undefined;
  /** With `isRestoring` the sign-in ends on `CloudRestore`, and otherwise in the parent area. */
  CloudConsent: { isRestoring?: boolean };
  CloudSignIn: { isRestoring?: boolean; isRecordingUploadEnabled: boolean };
  CloudRestore: undefined;
  CloudAccount: undefined;
  TvGuide: undefined;
  /** Shows the robots of the active profile. */
  Showroom: { focusSlot?: number };
  RobotDetail: RetestParams & { robotId: string };
  /** Builds a new robot when `robotId` is absent. */
  Builder: RetestParams & {
    robotId?: string;
    /** The tab to open when there is no `hintedPlacement`. */
    traySlot?: PartSlot;
    hintedPlacement?: PartPlacement;
  };
  Arena: RetestParams & { robotId: string; shouldStart?: boolean };
  FreePlay: { robotId: string };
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
