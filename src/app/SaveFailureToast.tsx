import { useSaveFailureToast } from '@/hooks/useSaveFailureToast';
import { useSaveError } from '@/state/hooks';
import { useStores } from '@/state/StoresProvider';

/** Offers a retry while a change exists only in memory. */
export function SaveFailureToast() {
  const stores = useStores();
  useSaveFailureToast(useSaveError(), () => void stores.flushWrites());
  return null;
}
