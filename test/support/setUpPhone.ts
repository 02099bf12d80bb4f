import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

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
