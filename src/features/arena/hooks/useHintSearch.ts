import { useMemo, type Dispatch } from 'react';

import type { PartPlacement } from '@/domain/slots';
import { useTask } from '@/hooks/useTask';
import { searchHint } from '@/simulation/diagnosis/searchHint';
import type { Task } from '@/simulation/task';

import type { ArenaAction, ArenaState } from '../arenaState';

/**
 * Searches for a hint from the start of a run that will fail, so that it is usually known before
 * the child asks. The search is cancelled while `isActive` is false, and then starts again.
 */
export function useHintSearch(
  parts: readonly PartPlacement[],
  { phase, recording, hintSearch }: ArenaState,
  isActive: boolean,
  dispatch: Dispatch<ArenaAction>,
): void {
  const createTask = useMemo(() => {
    if (!recording?.explanation) {
      return null;
    }
    const { diagnosis } = recording.explanation;
    return function* (): Task<ArenaAction> {
      const hint = yield* searchHint(parts, recording.run, diagnosis);
      return { type: 'endHintSearch', recording, hint };
    };
  }, [parts, recording]);

  const isSearching = isActive && phase !== 'countdown' && hintSearch.status === 'searching';
  useTask(isSearching ? createTask : null, dispatch);
}
