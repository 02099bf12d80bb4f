import { act, screen } from '@testing-library/react-native';

import { IDLE_TIMEOUT_MS } from '@/components/tutorial/useIsIdle';
import type { ReadingMode } from '@/domain/records';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import type { AppRoute, RouteName } from '@/navigation/routes';

import { createFakeMicrophone } from '../fakes/createFakeMicrophone';
import { recordSound } from '../features/recorder/renderRecorder';
import { COUNTDOWN_DURATION_MS, RUN_DURATION_MS } from '../support/arena';
import { renderWithCloud, submitEmail } from '../support/cloud';
import { advanceTime } from '../support/fakeFrameClock';
import { findGateCardLabel, touchCard } from '../support/parentGate';
import { createTestProfile, createTestResult, createTestRobot } from '../support/recordFactories';
import { activateControl } from '../support/screenReader';
import { deleteRobot } from '../support/showroom';
import { pressButton } from '../support/userActions';

export type ScreenState = {
  title: string;
  route: AppRoute;
  /** Omits the robot, or the profile too. */
  missingRecord?: 'robot' | 'profile';
  isSignedOut?: boolean;
  /** True for an overlay that no screen can cover. */
  isAboveNavigator?: boolean;
  /** Each is the name of a button to press, or a function to run. */
  steps?: (string | RegExp | (() => Promise<void>))[];
};

const VIEW_LAYOUT = { x: 0, y: 72, width: 380, height: 420 };
const STEP_DURATION_MS = 125;

const PROFILE = createTestProfile();
const ROBOT = createTestRobot({
  profileId: PROFILE.id,
  parts: SAMPLE_BUILDS.walker,
  lastTest: createTestResult({ walked: true }),
});
const params = { robotId: ROBOT.id };

/** The type makes a new route a compile error until it is listed. */
const ROUTES: { [Name in RouteName]: Extract<AppRoute, { name: Name }> } = {
  ProfilePicker: { name: 'ProfilePicker' },
  ProfileEditor: { name: 'ProfileEditor', params: { profileId: PROFILE.id } },
  ParentArea: { name: 'ParentArea' },
  PrivacyNotice: { name: 'PrivacyNotice' },
  CloudConsent: { name: 'CloudConsent', params: {} },
  CloudSignIn: { name: 'CloudSignIn', params: { isRecordingUploadEnabled: true } },
  CloudRestore: { name: 'CloudRestore' },
  CloudAccount: { name: 'CloudAccount' },
  TvGuide: { name: 'TvGuide' },
  Showroom: { name: 'Showroom', params: {} },
  RobotDetail: { name: 'RobotDetail', params },
  Builder: { name: 'Builder', params },
  Arena: { name: 'Arena', params },
  FreePlay: { name: 'FreePlay', params },
  Dance: { name: 'Dance', params },
  Recorder: { name: 'Recorder', params },
  StickerMaker: { name: 'StickerMaker', params },
  ManualContents: { name: 'ManualContents' },
  ManualChapter: { name: 'ManualChapter', params: { chapterId: 'ethics' } },
  ManualPage: { name: 'ManualPage', params: { pageId: 'legs-piston' } },
};

const holdCard = () => touchCard(findGateCardLabel(true));
const finishRun = () => advanceTime(COUNTDOWN_DURATION_MS + RUN_DURATION_MS);

/** The initial state of every route, and the states that have further controls or animations. */
export const SCREEN_STATES: ScreenState[] = [
  ...Object.values(ROUTES).map((route) => ({
    title: route.name,
    route,
    isSignedOut: route.name === 'CloudSignIn',
  })),
  { title: 'the empty ProfilePicker', route: ROUTES.ProfilePicker, missingRecord: 'profile' },
  {
    title: 'the parent gate',
    route: ROUTES.ProfilePicker,
    steps: ['For grown-ups'],
    isAboveNavigator: true,
  },
  {
    title: 'a held gate card',
    route: ROUTES.ProfilePicker,
    steps: ['For grown-ups', holdCard],
    isAboveNavigator: true,
  },
  { title: 'the profile deletion dialog', route: ROUTES.ProfileEditor, steps: [/^Delete/] },
  { title: 'the code form', route: ROUTES.CloudSignIn, isSignedOut: true, steps: [submitEmail] },
  { title: 'the empty Showroom', route: ROUTES.Showroom, missingRecord: 'robot' },
  { title: 'the profile drawer', route: ROUTES.Showroom, steps: ['Switch profile'] },
  {
    title: 'the undo toast',
    route: ROUTES.Showroom,
    steps: [() => deleteRobot(ROBOT.name)],
    isAboveNavigator: true,
  },
  { title: 'the rename dialog', route: ROUTES.RobotDetail, steps: [/^Rename/] },
  {
    title: 'the tutorial',
    route: { name: 'Builder', params: {} },
    missingRecord: 'robot',
    steps: [() => advanceTime(IDLE_TIMEOUT_MS)],
  },
  { title: 'the part menu', route: ROUTES.Builder, steps: [() => activateControl(/^Head:/)] },
  { title: 'the color picker', route: ROUTES.Builder, steps: ['Colours'] },
  { title: 'the result', route: ROUTES.Arena, steps: ['Go!', finishRun] },
  { title: 'the replay', route: ROUTES.Arena, steps: ['Go!', finishRun, 'Slow replay'] },
  { title: 'a recording in progress', route: ROUTES.Recorder, steps: ['Record'] },
  { title: 'the recording review', route: ROUTES.Recorder, steps: [recordSound] },
  { title: 'the sticker list', route: ROUTES.StickerMaker, steps: ['All stickers'] },
];

/** Jest performs no layout, and scenes and rings mount only after their first layout event. */
export async function emitLayoutEvents(): Promise<void> {
  const views = screen.UNSAFE_root.findAll(
    ({ type, props }) => String(type) === 'View' && props.onLayout !== undefined,
  );
  await act(async () => {
    for (const view of views) {
      view.props.onLayout({ nativeEvent: { layout: VIEW_LAYOUT }, persist: jest.fn() });
    }
  });
  await advanceTime(STEP_DURATION_MS);
}

/** Installs the fake frame clock. */
export async function renderScreenState(state: ScreenState, readingMode: ReadingMode) {
  const { route, missingRecord, isSignedOut, steps = [] } = state;
  const app = await renderWithCloud({
    isSignedIn: !isSignedOut,
    serviceOverrides: { microphone: createFakeMicrophone({ permission: 'granted' }) },
    profiles: missingRecord === 'profile' ? [] : [{ ...PROFILE, readingMode }],
    robots: missingRecord ? [] : [ROBOT],
    route,
  });
  await screen.findByTestId(`${route.name}Screen`);
  await emitLayoutEvents();
  for (const step of steps) {
    await (typeof step === 'function' ? step() : pressButton(step));
    await emitLayoutEvents();
  }
  return app;
}
