import { ActionIcon, Group, Stack } from '@mantine/core';
import { ArrowDown, ArrowUp, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/card';
import { RowTitle } from '../../../ui/table/row-title';
import { ToneIcon } from '../../../ui/tone-icon';
import { stepIcons } from '../step-types';
import { useFlowFormContext } from './flow-form';
import { NextStepSelect } from './next-step-select';
import { StepFields, type StepProps } from './step-fields';

export function StepCard({ step, stepIndex, references }: StepProps): ReactElement {
  const { t } = useTranslation();
  const form = useFlowFormContext();
  const stepCount = form.values.steps.length;
  const laterStepCount = stepCount - stepIndex - 1;
  const stepLabel = t('flowEditor.step', { number: stepIndex + 1 });
  const hasChoices = step.type === 'question' && step.choices.length > 0;
  const canJump = step.type !== 'handoff' && !hasChoices && laterStepCount > 1;

  function moveStep(offset: number): void {
    form.reorderListItem('steps', { from: stepIndex, to: stepIndex + offset });
  }

  return (
    <Card>
      <Stack role="group" aria-label={stepLabel} gap="sm">
        <Group gap={0} wrap="nowrap">
          <RowTitle
            icon={<ToneIcon icon={stepIcons[step.type]} tone="bot" />}
            title={t(`flowEditor.stepTypes.${step.type}`)}
            subtitle={stepLabel}
          />
          {stepIndex > 0 && (
            <ActionIcon aria-label={t('flowEditor.moveUp')} onClick={() => moveStep(-1)}>
              <ArrowUp size={18} />
            </ActionIcon>
          )}
          {laterStepCount > 0 && (
            <ActionIcon aria-label={t('flowEditor.moveDown')} onClick={() => moveStep(1)}>
              <ArrowDown size={18} />
            </ActionIcon>
          )}
          {stepCount > 1 && (
            <ActionIcon aria-label={t('flowEditor.removeStep')} onClick={() => form.removeListItem('steps', stepIndex)}>
              <Trash2 size={18} />
            </ActionIcon>
          )}
        </Group>
        <StepFields step={step} stepIndex={stepIndex} references={references} />
        {(canJump || step.nextStepId) && (
          <NextStepSelect
            aria-label={t('flowEditor.nextStep')}
            stepIndex={stepIndex}
            fieldPath={`steps.${stepIndex}.nextStepId`}
            nextStepId={step.nextStepId}
          />
        )}
      </Stack>
    </Card>
  );
}
