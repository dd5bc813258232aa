import type { LucideIcon } from 'lucide-react-native';
import { createContext, useEffect, type Dispatch, type SetStateAction } from 'react';
import { useRequiredContext } from '../../use-required-context';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

export interface Toast {
  message: string;
  icon?: LucideIcon;
  action?: LabeledAction;
}

export const ToastContext = createContext<Dispatch<SetStateAction<Toast | null>> | null>(null);

/** Returns the function that shows a toast, replacing the current one. */
export function useToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

/** On mount, dismisses a toast that has an action, because it would intercept touches on the content below it. */
export function useDismissActionToast(): void {
  const setToast = useRequiredContext(ToastContext, 'ToastProvider');
  useEffect(() => setToast((toast) => (toast?.action ? null : toast)), [setToast]);
}
