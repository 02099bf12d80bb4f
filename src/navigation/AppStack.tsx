import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CHILD_COLORS, isTabletSize, useWindowLayout } from '@/design-system';
import { CloudAccountScreen } from '@/features/account/screens/CloudAccountScreen';
import { CloudConsentScreen } from '@/features/account/screens/CloudConsentScreen';
import { CloudRestoreScreen } from '@/features/account/screens/CloudRestoreScreen';
import { CloudSignInScreen } from '@/features/account/screens/CloudSignInScreen';
import { TvGuideScreen } from '@/features/account/screens/TvGuideScreen';
import { ArenaScreen } from '@/features/arena/screens/ArenaScreen';
import { BuilderScreen } from '@/features/builder/screens/BuilderScreen';
import { DanceScreen } from '@/features/dance/screens/DanceScreen';
import { FreePlayScreen } from '@/features/free-play/screens/FreePlayScreen';
import { ManualChapterScreen } from '@/features/manual/screens/ManualChapterScreen';
import { ManualContentsScreen } from '@/features/manual/screens/ManualContentsScreen';
import { ManualPageScreen } from '@/features/manual/screens/ManualPageScreen';
import { ParentAreaScreen } from '@/features/parent/screens/ParentAreaScreen';
import { PrivacyNoticeScreen } from '@/features/parent/screens/PrivacyNoticeScreen';
import { ProfileEditorScreen } from '@/features/profiles/screens/ProfileEditorScreen';
import { ProfilePickerScreen } from '@/features/profiles/screens/ProfilePickerScreen';
import { RecorderScreen } from '@/features/recorder/screens/RecorderScreen';
import { RobotDetailScreen } from '@/features/robot-detail/screens/RobotDetailScreen';
import { ShowroomScreen } from '@/features/showroom/screens/ShowroomScreen';
import { StickerMakerScreen } from '@/features/stickers/screens/StickerMakerScreen';

import type { RouteParams } from './routes';
import { ScreenScope } from './ScreenScope';

const Stack = createNativeStackNavigator<RouteParams>();

/** From iOS 26 the back swipe starts anywhere on the screen and competes with rightward drags. */
const NO_BACK_SWIPE = { gestureEnabled: false };

function renderScreenScope({ children }: { children: ReactNode }) {
  return <ScreenScope>{children}</ScreenScope>;
}

export function AppStack() {
  // A tablet's window can be as narrow as a phone's, and Android letterboxes a locked one.
  const canRotate = useWindowLayout().isTablet || isTabletSize(Dimensions.get('screen'));
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      initialRouteName="ProfilePicker"
      screenLayout={renderScreenScope}
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        contentStyle: { backgroundColor: CHILD_COLORS.background },
        // Android's manifest has one orientation for all devices, so phones lock it at run time.
        orientation: canRotate ? 'default' : 'portrait_up',
      }}
    >
      <Stack.Screen name="ProfilePicker" component={ProfilePickerScreen} />
      <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
      <Stack.Screen name="ParentArea" component={ParentAreaScreen} />
      <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
      <Stack.Screen name="CloudAccount" component={CloudAccountScreen} />
      <Stack.Screen name="CloudConsent" component={CloudConsentScreen} />
      <Stack.Screen name="CloudRestore" component={CloudRestoreScreen} />
      <Stack.Screen name="CloudSignIn" component={CloudSignInScreen} />
      <Stack.Screen name="TvGuide" component={TvGuideScreen} />
      <Stack.Screen name="Showroom" component={ShowroomScreen} options={NO_BACK_SWIPE} />
      <Stack.Screen name="RobotDetail" component={RobotDetailScreen} />
      <Stack.Screen name="Builder" component={BuilderScreen} options={NO_BACK_SWIPE} />
      <Stack.Screen name="Arena" component={ArenaScreen} options={NO_BACK_SWIPE} />
      <Stack.Screen name="FreePlay" component={FreePlayScreen} options={NO_BACK_SWIPE} />
      <Stack.Screen name="Dance" component={DanceScreen} options={NO_BACK_SWIPE} />
      <Stack.Screen name="Recorder" component={RecorderScreen} options={NO_BACK_SWIPE} />
      <Stack.Screen name="StickerMaker" component={StickerMakerScreen} />
      <Stack.Screen name="ManualContents" component={ManualContentsScreen} />
      <Stack.Screen name="ManualChapter" component={ManualChapterScreen} />
      <Stack.Screen name="ManualPage" component={ManualPageScreen} options={NO_BACK_SWIPE} />
    </Stack.Navigator>
  );
}
