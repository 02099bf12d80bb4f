import Toast from 'react-native-toast-message';

import type { IconComponent, Tone } from '@/design-system';

export type ActionToast = {
  icon: IconComponent;
  /** Fill of the disc behind `icon`. */
  tone: Tone;
  message: string;
  /** Displays `message` even while labels are hidden. */
  isMessageRequired?: boolean;
  action: { icon: IconComponent; label: string; onPress: () => void };
};

/** Oldest first. The library holds one toast, so a replaced toast waits here to be shown again. */
let activeToasts: readonly ActionToast[] = [];

function displayLatestToast() {
  const toast = activeToasts.at(-1);
  if (!toast) {
    Toast.hide();
    return;
  }
  Toast.show({ props: toast, autoHide: false, onHide: () => removeToast(toast) });
}

function removeToast(toast: ActionToast) {
  if (activeToasts.includes(toast)) {
    activeToasts = activeToasts.filter((activeToast) => activeToast !== toast);
    displayLatestToast();
  }
}

/**
 * Shows `toast` until the user swipes it away or the returned function is called, which suits an
 * effect's cleanup. A toast that it replaces returns afterwards.
 */
export function showActionToast(toast: ActionToast): () => void {
  activeToasts = [...activeToasts, toast];
  displayLatestToast();
  return () => removeToast(toast);
}
