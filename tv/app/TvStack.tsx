import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { CHILD_COLORS } from '@/design-system';
import { useCloudSignIn } from '@/hooks/useCloudSignIn';

import { FocusRestorer } from '../focus/FocusRestorer';
import { ProfileListScreen } from '../profiles/ProfileListScreen';
import { TvShowroomScreen } from '../showroom/TvShowroomScreen';
import { SignInCodeScreen } from '../sign-in/SignInCodeScreen';
import { SignInEmailScreen } from '../sign-in/SignInEmailScreen';
import { SignOutScreen } from '../sign-out/SignOutScreen';
import type { TvRouteParams } from './tvRoutes';

const Stack = createNativeStackNavigator<TvRouteParams>();

/**
 * Everything that Back leaves is a screen of this stack. On Apple TV the Menu key is never enabled
 * for JavaScript, so UIKit pops a screen with it, and at the root leaves the app.
 */
export function TvStack() {
  const signIn = useCloudSignIn();
  const [focusedSlotsByProfileId] = useState(() => new Map<string, number>());

  return (
    <Stack.Navigator
      screenLayout={({ children }) => <FocusRestorer>{children}</FocusRestorer>}
      screenOptions={{
        headerShown: false,
        animation: 'fade',
        contentStyle: { backgroundColor: CHILD_COLORS.background },
      }}
    >
      {signIn.isSignedIn ? (
        <>
          <Stack.Screen name="ProfileList" component={ProfileListScreen} />
          <Stack.Screen name="Showroom">
            {() => <TvShowroomScreen focusedSlotsByProfileId={focusedSlotsByProfileId} />}
          </Stack.Screen>
        </>
      ) : (
        <>
          <Stack.Screen name="SignInEmail">
            {(props) => <SignInEmailScreen signIn={signIn} {...props} />}
          </Stack.Screen>
          <Stack.Screen name="SignInCode" listeners={{ beforeRemove: signIn.editEmail }}>
            {() => <SignInCodeScreen signIn={signIn} />}
          </Stack.Screen>
        </>
      )}
      <Stack.Screen name="SignOut" component={SignOutScreen} />
    </Stack.Navigator>
  );
}
