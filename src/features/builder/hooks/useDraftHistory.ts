import { useRef, useState } from 'react';

import { hasSameParts, type RobotDesign } from '@/domain/robotRules';
import { useStores } from '@/state/StoresProvider';

type Appearance = Pick<RobotDesign, 'parts' | 'colorScheme'>;

const MAX_UNDO_COUNT = 100;

/** Edits the persisted draft of `robotId` and keeps an undo history for this visit. */
export function useDraftHistory(robotId: string) {
  const { drafts } = useStores();
  // Two fingers can act between two renders, so actions read the store and a ref.
  const historyRef = useRef<Appearance[]>([]);
  const [canUndo, setCanUndo] = useState(false);

  function setHistory(history: Appearance[]) {
    historyRef.current = history.slice(-MAX_UNDO_COUNT);
    setCanUndo(history.length > 0);
  }

  /** An edit that changes nothing adds no undo step. */
  function applyEdit(edit: Partial<Appearance>) {
    const previous = drafts.getDesign(robotId);
    const { parts, colorScheme } = { ...previous, ...edit };
    if (colorScheme !== previous.colorScheme || !hasSameParts(parts, previous.parts)) {
      setHistory([...historyRef.current, previous]);
      drafts.updateDraft(robotId, edit);
    }
  }

  function undoEdit() {
    const previous = historyRef.current.at(-1);
    if (previous) {
      setHistory(historyRef.current.slice(0, -1));
      drafts.updateDraft(robotId, previous);
    }
  }

  return { canUndo, applyEdit, undoEdit, getParts: () => drafts.getDesign(robotId).parts };
}
