import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

const SetModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

type Props = { overlay: ReactNode; children: ReactNode };

/**
 * Renders `overlay` above `children`, and hides `children` from touches and screen readers while a
 * `ModalOverlay` is mounted in it. Android has no equivalent of `accessibilityViewIsModal`, and its
 * gestures pass through a scrim that is still fading in.
 */
export function OverlayHost({ overlay, children }: Props) {
  const [modalCount, setModalCount] = useState(0);
  const hasModal = modalCount > 0;

  return (
    <>
      <View
        style={[styles.content, hasModal && styles.inert]}
        collapsable={false}
        aria-hidden={hasModal}
      >
        {children}
      </View>
      <SetModalCountContext value={setModalCount}>{overlay}</SetModalCountContext>
    </>
  );
}

/** Registers the caller as an open modal of the enclosing `OverlayHost`, and closes the keyboard. */
export function useModalRegistration(): void {
  const setModalCount = use(SetModalCountContext);

  useLayoutEffect(() => {
    // A `KeyboardAvoidingView` that mounts under an open keyboard never receives its height.
    Keyboard.dismiss();
    setModalCount?.((count) => count + 1);
    return () => setModalCount?.((count) => count - 1);
  }, [setModalCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
