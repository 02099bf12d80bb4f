import { createContext } from 'react';

export type PressFeedback = { playSound: () => void; triggerHaptic: () => void };

/** Supplied by the app, because the design system imports no service. */
export const PressFeedbackContext = createContext<PressFeedback | null>(null);
