import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { FONT_FAMILIES } from '@/design-system';

const FONT_ASSETS = {
  [FONT_FAMILIES.semiBold]: Nunito_600SemiBold,
  [FONT_FAMILIES.bold]: Nunito_700Bold,
  [FONT_FAMILIES.extraBold]: Nunito_800ExtraBold,
};

/** Returns true once loading has ended. After a failure, text falls back to the system font. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_ASSETS);

  useEffect(() => {
    if (error) {
      console.warn('Loading the bundled fonts failed', error);
    }
  }, [error]);

  return isLoaded || error !== null;
}
