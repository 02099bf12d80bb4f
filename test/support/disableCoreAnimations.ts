import { Platform } from 'react-native';

// Makes `Animated`, which the toast uses, finish at once instead of updating React from a timer.
// `Animated` reads the flag when it loads, so this must run before anything imports it.
const constants = { ...Platform.constants, isDisableAnimations: true };
jest.spyOn(Platform, 'constants', 'get').mockReturnValue(constants);
