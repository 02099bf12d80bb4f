import { createContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The functions to call when a touch starts or moves anywhere in the app. */
export const TouchListenersContext = createContext(new Set<() => void>());

type Props = { children: ReactNode };

/** Observes touch events as they bubble. It never becomes the responder, so it takes no touch. */
export function TouchActivityProvider({ children }: Props) {
  const [listeners] = useState(() => new Set<() => void>());
  const notifyListeners = () => listeners.forEach((listener) => listener());

  return (
    <View style={styles.container} onTouchStart={notifyListeners} onTouchMove={notifyListeners}>
      <TouchListenersContext value={listeners}>{children}</TouchListenersContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
