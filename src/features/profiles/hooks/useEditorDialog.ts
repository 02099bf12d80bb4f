import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { isBackAction } from '@/hooks/useGoBack';

type EditorDialog = { type: 'delete' } | { type: 'discard'; backAction: NavigationAction };

/** Holds the editor's open dialog. Going back while `hasChanges` opens the discard dialog instead. */
export function useEditorDialog(hasChanges: boolean) {
  const navigation = useNavigation();
  const [dialog, setDialog] = useState<EditorDialog | null>(null);

  const openDialog = (nextDialog: EditorDialog) => {
    Keyboard.dismiss();
    setDialog(nextDialog);
  };

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isBackAction(action)) {
      openDialog({ type: 'discard', backAction: action });
    } else {
      navigation.dispatch(action);
    }
  });

  return {
    dialog,
    openDeleteDialog: () => openDialog({ type: 'delete' }),
    closeDialog: () => setDialog(null),
  };
}
