import { createContext } from 'react';

// The navigator supplies both, because the design system knows nothing of navigation.

/** False while another screen covers the enclosing one. Endless animations stop then. */
export const ScreenFocusContext = createContext(true);

/** Called when a tap ends. `TapTarget` ignores the tap when it returns false. */
export const PressGuardContext = createContext<() => boolean>(() => true);
