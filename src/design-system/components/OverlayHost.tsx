import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

type Props = { overlay: ReactNode; children: ReactNode };

/**
 * Renders `overlay` above `children`, and hides `children` from screen readers while a
 * `ModalOverlay` is mounted in it. Android has no equivalent of `accessibilityViewIsModal`.
 */
export function OverlayHost({ overlay, children }: Props) {
  const [modalCount, setModalCount] = useState(0);

  return (
    <>
      <View style={styles.content} collapsable={false} aria-hidden={modalCount > 0}>
        {children}
      </View>
      <SetModalCountContext value={setModalCount}>{overlay}</SetModalCountContext>
    </>
  );
}

/** Registers the caller as an open modal of the enclosing `OverlayHost`. */
export function useModalRegistration(): void {
  const setModalCount = use(SetModalCountContext);

  useEffect(() => {
    setModalCount?.((count) => count + 1);
    return () => setModalCount?.((count) => count - 1);
  }, [setModalCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
