import { describe, expect, it } from 'vitest';
import { canChangeAssignee, canViewConversation } from './conversation-access';

describe('canViewConversation', () => {
  it.each([
    ['agent', 'all', 'colleague', true],
    ['agent', 'own_and_unassigned', 'colleague', false],
    ['agent', 'own_and_unassigned', 'viewer', true],
    ['agent', 'own_and_unassigned', null, true],
    ['admin', 'own_and_unassigned', 'colleague', true],
  ])('for an %s with visibility %s and assignee %s is %s', (role, agentVisibility, assigneeId, isAllowed) => {
    expect(canViewConversation({ userId: 'viewer', role, agentVisibility }, { assigneeId })).toBe(isAllowed);
  });
});

describe('canChangeAssignee', () => {
  it.each([
    ['agent', null, true],
    ['agent', 'viewer', true],
    ['agent', 'colleague', false],
    ['admin', 'colleague', true],
  ])('for an %s and assignee %s is %s', (role, assigneeId, isAllowed) => {
    expect(canChangeAssignee({ userId: 'viewer', role, agentVisibility: 'all' }, { assigneeId })).toBe(isAllowed);
  });
});
