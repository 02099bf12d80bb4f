import { createContext } from 'react';

/** Multiplies every font size, in place of the factor that `AppText` derives from the window. */
export const TextScaleContext = createContext<number | null>(null);
