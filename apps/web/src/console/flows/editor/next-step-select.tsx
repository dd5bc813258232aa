import { isolateText, truncateText, type FlowStep } from '@inbox/domain';
import { Select } from '@mantine/core';
import { CornerDownRight } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFlowFormContext } from './flow-form';

const NO_JUMP = 'no-jump';
const MAX_SUMMARY_LENGTH = 40;

interface NextStepSelectProps {
  'aria-label': string;
  stepIndex: number;
  fieldPath: string;
  nextStepId: FlowStep['nextStepId'];
}

/** Offers only later steps, because a flow cannot jump backwards. */
export function NextStepSelect({ stepIndex, fieldPath, nextStepId, ...labelProps }: NextStepSelectProps): ReactElement {
  const { t } = useTranslation();
  const form = useFlowFormContext();
  const stepOptions = form.values.steps.map((step, index) => {
    const text = 'text' in step ? truncateText(step.text.replace(/\s+/g, ' '), MAX_SUMMARY_LENGTH) : '';
    return { value: step.id, label: `${index + 1}. ${isolateText(text || t(`flowEditor.stepTypes.${step.type}`))}` };
  });
  const options = [{ value: NO_JUMP, label: t('flowEditor.noJump') }, ...stepOptions.slice(stepIndex + 1)];

  return (
    <Select
      {...labelProps}
      leftSection={<CornerDownRight size={16} className="mirrored-icon" />}
      placeholder={t('common.choose')}
      data={options}
      value={options.find(({ value }) => value === (nextStepId ?? NO_JUMP))?.value ?? null}
      error={form.errors[fieldPath]}
      onChange={(value) => form.setFieldValue(fieldPath, value === NO_JUMP ? null : value)}
    />
  );
}
