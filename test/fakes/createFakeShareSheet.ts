import type { ShareSheet } from '@/services/sharing/ShareSheet';

type FakeShareSheet = ShareSheet & {
  sharedUris: string[];
  /** Resolves the open sheet's promise, as sending or cancelling does. */
  closeSheet(): void;
  /** Makes every call reject with `error`. `null` ends that. */
  setError(error: Error | null): void;
};

export function createFakeShareSheet(): FakeShareSheet {
  const sharedUris: string[] = [];
  let shareError: Error | null = null;
  let resolveShare = () => {};

  return {
    sharedUris,
    async sharePng(fileUri) {
      if (shareError) {
        throw shareError;
      }
      sharedUris.push(fileUri);
      return new Promise((resolve) => {
        resolveShare = resolve;
      });
    },
    closeSheet: () => resolveShare(),
    setError(error) {
      shareError = error;
    },
  };
}
