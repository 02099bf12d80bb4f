import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';

import { deleteReviewFiles } from '../reviewFiles';

/** Call it at launch. Deletes the audio that was under review when the process last ended. */
export function useReviewFileCleanup(): void {
  const { fileStore } = useServices();

  useEffect(() => {
    void deleteReviewFiles(fileStore);
  }, [fileStore]);
}
