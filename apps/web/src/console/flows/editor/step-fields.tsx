import { conversationStatusSchema, MAX_FLOW_WAIT_SECONDS, type FlowStep } from '@inbox/domain';
import { NumberInput, Select, Text, Textarea } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlowReferences } from '../flow-references';
import { AnswerTargetSelect } from './answer-target-select';
import { ChoiceFields } from './choice-fields';
import { useFlowFormContext } from './flow-form';

const textareaProps = { dir: 'auto', autosize: true, minRows: 2 };

export interface StepProps {
  step: FlowStep;
  stepIndex: number;
  references: FlowReferences;
}

export function StepFields({ step, stepIndex, references }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { getInputProps } = useFlowFormContext();
  const stepPath = `steps.${stepIndex}`;

  switch (step.type) {
    case 'message':
      return <Textarea label={t('flowEditor.message')} {...textareaProps} {...getInputProps(`${stepPath}.text`)} />;
    case 'question':
      return (
        <>
          <Textarea label={t('flowEditor.question')} {...textareaProps} {...getInputProps(`${stepPath}.text`)} />
          <ChoiceFields choices={step.choices} stepIndex={stepIndex} />
          <AnswerTargetSelect fieldPath={`${stepPath}.saveTo`} target={step.saveTo} references={references} />
        </>
      );
    case 'add_tag':
      return (
        <Select
          label={t('flowEditor.tag')}
          placeholder={t('common.choose')}
          nothingFoundMessage={t('tags.empty')}
          data={references.tags}
          {...getInputProps(`${stepPath}.tagId`)}
        />
      );
    case 'assign':
      return (
        <Select
          label={t('flowEditor.assignee')}
          placeholder={t('common.choose')}
          data={references.members}
          {...getInputProps(`${stepPath}.assigneeId`)}
        />
      );
    case 'set_status':
      return (
        <Select
          label={t('common.status')}
          data={conversationStatusSchema.options.map((value) => ({ value, label: t(`flowEditor.statuses.${value}`) }))}
          {...getInputProps(`${stepPath}.status`)}
        />
      );
    case 'wait':
      return (
        <NumberInput
          label={t('flowEditor.seconds')}
          min={1}
          max={MAX_FLOW_WAIT_SECONDS}
          allowDecimal={false}
          hideControls
          {...getInputProps(`${stepPath}.durationSec`)}
        />
      );
    case 'handoff':
      return (
        <Text size="sm" c="dimmed">
          {t('flowEditor.handoffHint')}
        </Text>
      );
  }
}
