import type { UseQueryResult } from '@tanstack/react-query';
import { MessageCircle, Plug, Users, Workflow, Zap, type LucideIcon } from 'lucide-react';
import { useWorkspaceQuery } from '../data/queries';
import type { WorkspaceApi } from '../data/workspace-api';

export interface SetupTask {
  name: 'channel' | 'message' | 'team' | 'savedReply' | 'flow';
  icon: LucideIcon;
  path: string;
  isDone: boolean;
}

export function useSetupTasks(): UseQueryResult<SetupTask[]> {
  return useWorkspaceQuery('setup-tasks', fetchSetupTasks);
}

async function fetchSetupTasks(api: WorkspaceApi): Promise<SetupTask[]> {
  const [channels, teamMembers, savedReplies, flows] = await Promise.all([
    api.fetchList('/admin/channels'),
    api.fetchList('/admin/users'),
    api.fetchList('/saved-replies'),
    api.fetchList('/flows'),
  ]);
  const hasReceivedMessage = channels.some(({ lastInboundAt }) => lastInboundAt !== null);
  return [
    { name: 'channel', icon: Plug, path: '/channels', isDone: channels.length > 0 },
    { name: 'message', icon: MessageCircle, path: '/channels', isDone: hasReceivedMessage },
    { name: 'team', icon: Users, path: '/team', isDone: teamMembers.length > 1 },
    { name: 'savedReply', icon: Zap, path: '/saved-replies', isDone: savedReplies.length > 0 },
    { name: 'flow', icon: Workflow, path: '/flows', isDone: flows.length > 0 },
  ];
}
