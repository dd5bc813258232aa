import type { LucideIcon } from 'lucide-react-native';
import { createContext, use, useEffect, type Dispatch, type SetStateAction } from 'react';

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
  const showToast = use(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider');
  }
  return showToast;
}

/** On mount, dismisses a toast that has an action, because it would intercept touches on the content below it. */
export function useDismissActionToast(): void {
  const setToast = use(ToastContext);
  useEffect(() => setToast?.((toast) => (toast?.action ? null : toast)), [setToast]);
}
