import { useMemo } from 'react';
import { useWindowDimensions, type StyleSheet } from 'react-native';

// Lengths in tv/ are in design units. A unit is 1 point on Android TV and 2 points on Apple TV.
const DESIGN_SIZE = { width: 960, height: 540 };

/** A TV may crop 5% of the width and 6% of the height at each edge. */
export const OVERSCAN = { horizontal: 48, vertical: 33 };

const UNITLESS_PROPERTIES = ['aspectRatio', 'flex', 'flexGrow', 'flexShrink', 'opacity', 'zIndex'];

/** Returns the points per design unit. */
export function useTvScale(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(width / DESIGN_SIZE.width, height / DESIGN_SIZE.height);
}

function scaleStyle(style: object, scale: number): object {
  return Object.fromEntries(
    Object.entries(style).map(([property, value]) => {
      const isLength = typeof value === 'number' && !UNITLESS_PROPERTIES.includes(property);
      return [property, isLength ? value * scale : value];
    }),
  );
}

/** Takes styles in design units, and returns a hook that supplies them in points. */
export function createScaledStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  styles: Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  return function useScaledStyles() {
    const scale = useTvScale();
    return useMemo(() => {
      const entries = Object.entries<object>(styles);
      const scaledEntries = entries.map(([name, style]) => [name, scaleStyle(style, scale)]);
      // `Object.fromEntries` loses the types of the keys and values, which scaling preserves.
      return Object.fromEntries(scaledEntries) as Styles;
    }, [scale]);
  };
}
