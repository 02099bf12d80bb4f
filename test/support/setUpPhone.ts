import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { setWindowSize } from './userActions';

/** The only members of `Intl` that Hermes implements. */
const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

/** Allows for a machine with two slow cores. A passing query returns as soon as it matches. */
const QUERY_TIMEOUT_MS = 10_000;

const PLATFORM_CONSTANTS = { ...Platform.constants, isDisableAnimations: true };

for (const memberName of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_MEMBERS.includes(memberName)) {
    Reflect.deleteProperty(Intl, memberName);
  }
}

// Makes `Animated`, which the toast uses, finish at once instead of updating React from a timer.
jest.spyOn(Platform, 'constants', 'get').mockReturnValue(PLATFORM_CONSTANTS);

setUpTests();
configure({ asyncUtilTimeout: QUERY_TIMEOUT_MS });

// The preset's default window of 750 by 1334 points would select the tablet layout.
beforeEach(() => setWindowSize({ width: 390, height: 844 }));
