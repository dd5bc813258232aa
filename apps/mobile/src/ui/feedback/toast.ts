import type { LucideIcon } from 'lucide-react-native';
import { createContext, use } from 'react';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

export interface Toast {
  message: string;
  icon?: LucideIcon;
  action?: LabeledAction;
}

export const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns the function that shows a toast, replacing the current one. */
export function useToast(): (toast: Toast) => void {
  const showToast = use(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider');
  }
  return showToast;
}
