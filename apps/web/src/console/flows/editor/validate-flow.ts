import { flowInputSchema, validateFlowSteps, type FlowInput } from '@inbox/domain';
import type { FormErrors } from '@mantine/form';
import { i18n } from '../../../i18n/i18n';
import { validateWithSchema } from '../../../ui/forms/form-validation';
import { resolveStepReference, type FlowReferences } from '../flow-references';

/** Applies the server's checks, and keys each error by the path of the field that can correct it. */
export function validateFlow(flow: FlowInput, references: FlowReferences): FormErrors {
  const errors = validateWithSchema(flowInputSchema, flow);

  for (const { code, stepIndex, choiceIndex } of validateFlowSteps(flow.steps)) {
    const ownerPath = choiceIndex === null ? `steps.${stepIndex}` : `steps.${stepIndex}.choices.${choiceIndex}`;
    if (code === 'duplicate_choice') {
      errors[`${ownerPath}.label`] ??= i18n.t('flowEditor.duplicateChoice');
    } else {
      errors[`${ownerPath}.nextStepId`] ??= i18n.t('flowEditor.invalidJump');
    }
  }

  for (const [stepIndex, step] of flow.steps.entries()) {
    const reference = resolveStepReference(step, references);
    if (reference !== null && reference.label === undefined) {
      errors[`steps.${stepIndex}.${reference.fieldName}`] ??= i18n.t('flowEditor.missingReference');
    }
  }
  return errors;
}
