import type { AgentVisibility, Role } from '../schemas/workspaces';

export interface Viewer {
  userId: string;
  role: Role;
  agentVisibility: AgentVisibility;
}

interface AssignableConversation {
  assigneeId: string | null;
}

export function canViewAllConversations(viewer: Viewer): boolean {
  return viewer.role === 'admin' || viewer.agentVisibility === 'all';
}

export function canViewConversation(viewer: Viewer, conversation: AssignableConversation): boolean {
  return canViewAllConversations(viewer) || isOwnOrUnassigned(viewer, conversation);
}

/** Only an administrator can take a conversation from another member. */
export function canChangeAssignee(viewer: Viewer, conversation: AssignableConversation): boolean {
  return viewer.role === 'admin' || isOwnOrUnassigned(viewer, conversation);
}

function isOwnOrUnassigned(viewer: Viewer, { assigneeId }: AssignableConversation): boolean {
  return assigneeId === null || assigneeId === viewer.userId;
}
