import type { User, Workspace } from '@inbox/domain';
import { createContext, use } from 'react';

interface ConsoleSession {
  user: User;
  workspace: Workspace;
  /** Every workspace in which the user is an administrator. */
  workspaces: Workspace[];
  selectWorkspace: (workspaceId: string) => void;
}

export const ConsoleContext = createContext<ConsoleSession | null>(null);

export function useConsoleSession(): ConsoleSession {
  const session = use(ConsoleContext);
  if (session === null) {
    throw new Error('useConsoleSession requires a ConsoleContext provider');
  }
  return session;
}
