import type { ReactElement } from 'react';
import { Navigate } from 'react-router';
import { QueryContent } from '../../ui/query-content';
import { useSetupTasks } from './use-setup-tasks';

/** Opens the checklist until the workspace has received its first message. */
export function StartRedirect(): ReactElement {
  const tasks = useSetupTasks();
  const isInUse = tasks.data?.some(({ name, isDone }) => name === 'message' && isDone);
  return <QueryContent query={tasks}>{() => <Navigate to={isInUse ? '/channels' : '/setup'} replace />}</QueryContent>;
}
