import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { isBackAction } from '@/hooks/useGoBack';

type EditorDialog = { type: 'delete' } | { type: 'discard'; backAction: NavigationAction };

/** Holds the editor's open dialog. Going back while `hasChanges` opens the discard dialog instead. */
export function useEditorDialog(hasChanges: boolean) {
  const navigation = useNavigation();
  const [dialog, setDialog] = useState<EditorDialog | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isBackAction(action)) {
      setDialog({ type: 'discard', backAction: action });
    } else {
      navigation.dispatch(action);
    }
  });

  return {
    dialog,
    openDeleteDialog: () => setDialog({ type: 'delete' }),
    closeDialog: () => setDialog(null),
  };
}
