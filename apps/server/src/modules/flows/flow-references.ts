import type { FlowStep } from '@inbox/domain';
import type { Database } from '../../database/database';
import { InvalidRequestError } from '../../http/api-errors';
import { selectActiveMemberships } from '../workspaces/memberships';

/** Checks that each tag, member and custom field that `steps` name belongs to the workspace. */
export async function assertStepReferences(database: Database, workspaceId: string, steps: FlowStep[]): Promise<void> {
  const [tags, members, customFields] = await Promise.all([
    database.selectFrom('tags').select('id').where('workspaceId', '=', workspaceId).execute(),
    selectActiveMemberships(database).select('userId').where('workspaceId', '=', workspaceId).execute(),
    database.selectFrom('customFields').select('id').where('workspaceId', '=', workspaceId).execute(),
  ]);

  function hasValidReference(step: FlowStep): boolean {
    if (step.type === 'add_tag') {
      return tags.some(({ id }) => id === step.tagId);
    }
    if (step.type === 'assign') {
      return members.some(({ userId }) => userId === step.assigneeId);
    }
    if (step.type === 'question' && step.saveTo?.type === 'custom_field') {
      const { customFieldId } = step.saveTo;
      return customFields.some(({ id }) => id === customFieldId);
    }
    return true;
  }

  const stepIndex = steps.findIndex((step) => !hasValidReference(step));
  if (stepIndex !== -1) {
    throw createInvalidFlowError(stepIndex, 'unknown_reference');
  }
}

export function createInvalidFlowError(stepIndex: number, reason: string): InvalidRequestError {
  return new InvalidRequestError('invalid_flow', `steps[${stepIndex}] is invalid: reason=${reason}`, {
    stepIndex,
    reason,
  });
}
