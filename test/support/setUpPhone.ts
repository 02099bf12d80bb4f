import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { PHONE_WINDOW_SIZE, setWindowSize } from './userActions';

/** The only members of `Intl` that Hermes implements. */
const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

/** Allows for a machine with two slow cores. A passing query returns as soon as it matches. */
const QUERY_TIMEOUT_MS = 10_000;

for (const memberName of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_MEMBERS.includes(memberName)) {
    Reflect.deleteProperty(Intl, memberName);
  }
}

setUpTests();
configure({ asyncUtilTimeout: QUERY_TIMEOUT_MS });

// The preset's default window of 750 by 1334 points would select the tablet layout.
beforeEach(() => setWindowSize(PHONE_WINDOW_SIZE));
