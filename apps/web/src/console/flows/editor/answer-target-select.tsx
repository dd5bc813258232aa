import type { AnswerTarget } from '@inbox/domain';
import { Select } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlowReferences } from '../flow-references';
import { useFlowFormContext } from './flow-form';

const NO_TARGET = 'none';
const CONTACT_FIELDS = ['name', 'email', 'phone'] as const;

interface AnswerTargetSelectProps {
  fieldPath: string;
  target: AnswerTarget | null | undefined;
  references: FlowReferences;
}

export function AnswerTargetSelect({ fieldPath, target, references }: AnswerTargetSelectProps): ReactElement {
  const { t } = useTranslation();
  const form = useFlowFormContext();
  return (
    <Select
      label={t('flowEditor.saveTo')}
      data={[
        { value: NO_TARGET, label: t('flowEditor.doNotSave') },
        ...CONTACT_FIELDS.map((value) => ({ value, label: t(`contactFields.${value}`) })),
        ...references.customFields,
      ]}
      value={target?.type === 'custom_field' ? target.customFieldId : (target?.type ?? NO_TARGET)}
      error={form.errors[fieldPath]}
      onChange={(value) => form.setFieldValue(fieldPath, parseTarget(value ?? NO_TARGET))}
    />
  );
}

function parseTarget(value: string): AnswerTarget | null {
  if (value === NO_TARGET) {
    return null;
  }
  const contactField = CONTACT_FIELDS.find((field) => field === value);
  return contactField === undefined ? { type: 'custom_field', customFieldId: value } : { type: contactField };
}
