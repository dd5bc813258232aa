import { createContext } from 'react';
import { useRequiredContext } from '../../../use-required-context';

interface RowContextValue {
  /** The server's time. All rows share it, so that they need only one timer. */
  now: Date;
  openMenu: (conversationId: string) => void;
}

export const RowContext = createContext<RowContextValue | null>(null);

export function useRowContext(): RowContextValue {
  return useRequiredContext(RowContext, 'RowContext');
}
