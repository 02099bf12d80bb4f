import type { ShareSheet } from '@/services/sharing/ShareSheet';

const CHECKERBOARD = 'repeating-conic-gradient(#B8B8C4 0 25%, #D8D8E0 0 50%) 0 0 / 24px 24px';

/** Shows the image on a checkerboard, which reveals its transparency, and sends it nowhere. */
export const previewShareSheet: ShareSheet = {
  sharePng(fileUri) {
    const dialog = document.createElement('dialog');
    dialog.ariaLabel = 'Share sheet';
    dialog.style.cssText = 'border: 0; border-radius: 16px';
    dialog.innerHTML = `
      <form method="dialog" style="display: grid; gap: 12px">
        <img alt="Shared image" src="${fileUri}" width="280" style="background: ${CHECKERBOARD}">
        <button aria-label="Close" style="height: 48px">Close</button>
      </form>`;
    // The dialog opens under the finger that holds a gate card, and its release is a click.
    const preventSubmit = (event: Event) => event.preventDefault();
    dialog.addEventListener('submit', preventSubmit);
    for (const eventName of ['pointerdown', 'keydown']) {
      dialog.addEventListener(eventName, () => dialog.removeEventListener('submit', preventSubmit));
    }
    document.body.append(dialog);
    dialog.showModal();
    return new Promise((resolve) => {
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve();
      });
    });
  },
};
