import type { FlowStep } from '@inbox/domain';
import type { WorkspaceApi } from '../data/workspace-api';

interface ReferenceOption {
  value: string;
  label: string;
}

/** The records that a step can name, as select options. */
export type FlowReferences = Record<'tags' | 'members' | 'customFields', ReferenceOption[]>;

interface StepReference {
  fieldName: 'tagId' | 'assigneeId' | 'saveTo';
  /** Undefined when nothing is selected, or the record was deleted. */
  label: string | undefined;
}

export async function fetchFlowReferences(api: WorkspaceApi): Promise<FlowReferences> {
  const [tags, teamMembers, customFields] = await Promise.all([
    api.fetchList('/tags'),
    api.fetchList('/admin/users'),
    api.fetchList('/custom-fields'),
  ]);
  const activeMembers = teamMembers.filter(({ status }) => status === 'active');
  return {
    tags: tags.map(({ id, label }) => ({ value: id, label })),
    members: activeMembers.map(({ id, displayName }) => ({ value: id, label: displayName })),
    customFields: customFields.map(({ id, label }) => ({ value: id, label })),
  };
}

/** Returns null for a step that names no record. */
export function resolveStepReference(step: FlowStep, references: FlowReferences): StepReference | null {
  if (step.type === 'add_tag') {
    return { fieldName: 'tagId', label: findLabel(references.tags, step.tagId) };
  }
  if (step.type === 'assign') {
    return { fieldName: 'assigneeId', label: findLabel(references.members, step.assigneeId) };
  }
  if (step.type === 'question' && step.saveTo?.type === 'custom_field') {
    return { fieldName: 'saveTo', label: findLabel(references.customFields, step.saveTo.customFieldId) };
  }
  return null;
}

function findLabel(options: ReferenceOption[], id: string): string | undefined {
  return options.find(({ value }) => value === id)?.label;
}
