import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';
import { DiscardChangesSheet } from './discard-changes-sheet';
import { goBack } from './go-back';

interface UnsavedChangesGuard {
  /** Render it inside the screen's `ModalScreen`. */
  discardSheet: ReactElement | null;
  /**
   * Runs `commit`, such as a save or a deletion, and leaves without asking if it returns true.
   * Calls after that are ignored, so a double tap commits once.
   */
  commitAndClose: (commit: () => boolean) => void;
}

/** Asks before the screen is left while `hasChanges`, by a button, a link or the iOS swipe-down. */
export function useUnsavedChangesGuard(hasChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isCommittedRef = useRef(false);

  // An action that is dispatched again is not blocked a second time.
  usePreventRemove(hasChanges, ({ data }) => {
    if (isCommittedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function commitAndClose(commit: () => boolean): void {
    if (isCommittedRef.current || !commit()) return;
    isCommittedRef.current = true;
    goBack();
  }

  const discardSheet = blockedAction ? (
    <DiscardChangesSheet
      onDiscard={() => navigation.dispatch(blockedAction)}
      onKeepEditing={() => setBlockedAction(undefined)}
    />
  ) : null;
  return { discardSheet, commitAndClose };
}
