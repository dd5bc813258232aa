import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from './confirm-sheet';

interface DiscardGuardProps {
  hasUnsavedContent: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

/** Asks for confirmation before any navigation removes the current screen, Android Back and the iOS swipe included. */
export function DiscardGuard({ hasUnsavedContent, ...texts }: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedContent, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) {
    return null;
  }
  const closeSheet = (): void => setBlockedAction(null);
  const leaveScreen = (): void => {
    closeSheet();
    navigation.dispatch(blockedAction);
  };
  return <ConfirmSheet isOpen isDestructive icon={Trash} {...texts} onConfirm={leaveScreen} onClose={closeSheet} />;
}
