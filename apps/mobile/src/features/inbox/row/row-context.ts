import { createContext, use } from 'react';

interface RowContextValue {
  /** The server's time. All rows share it, so that they need only one timer. */
  now: Date;
  openMenu: (conversationId: string) => void;
}

export const RowContext = createContext<RowContextValue | null>(null);

export function useRowContext(): RowContextValue {
  const context = use(RowContext);
  if (!context) {
    throw new Error('useRowContext requires a RowContext provider');
  }
  return context;
}
