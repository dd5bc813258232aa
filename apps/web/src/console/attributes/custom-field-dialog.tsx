import {
  createCustomFieldSchema,
  customFieldTypeSchema,
  type CreateCustomFieldRequest,
  type CustomField,
} from '@inbox/domain';
import { Select, TagsInput, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../ui/dialogs/form-dialog';
import { validateWithSchema } from '../../ui/forms/form-validation';
import { useWorkspaceMutation } from '../data/mutations';
import { useList } from '../data/queries';
import { suggestFieldKey } from './field-key';

type FieldValues = Pick<CustomField, 'label' | 'type'> & { options: string[] };

export function CustomFieldDialog({ field, onClose }: { field?: CustomField; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const usedKeys = useList('/custom-fields').data?.map(({ key }) => key.toLowerCase()) ?? [];

  function createRequest({ label, type, options }: FieldValues): CreateCustomFieldRequest {
    const key = field?.key ?? suggestFieldKey(label, usedKeys);
    return { key, label, type, options: type === 'select' ? options : null };
  }

  const form = useForm<FieldValues>({
    initialValues: { label: field?.label ?? '', type: field?.type ?? 'text', options: field?.options ?? [] },
    validate: (values) => validateWithSchema(createCustomFieldSchema, createRequest(values)),
  });
  const save = useWorkspaceMutation((api, values: FieldValues) =>
    field === undefined
      ? api.sendRequest('/admin/custom-fields', { method: 'POST', body: createRequest(values) })
      : api.sendRequest(`/admin/custom-fields/${field.id}`, { method: 'PATCH', body: createRequest(values) }),
  );

  return (
    <FormDialog
      title={t(field ? 'customFields.edit' : 'customFields.add')}
      form={form}
      mutation={save}
      onClose={onClose}
    >
      <TextInput label={t('common.name')} data-autofocus {...form.getInputProps('label')} />
      <Select
        label={t('customFields.type')}
        description={t('customFields.typeHint')}
        disabled={field !== undefined}
        data={customFieldTypeSchema.options.map((value) => ({ value, label: t(`customFields.types.${value}`) }))}
        {...form.getInputProps('type')}
      />
      {form.values.type === 'select' && (
        <TagsInput
          label={t('customFields.options')}
          description={t('customFields.optionsHint')}
          {...form.getInputProps('options')}
        />
      )}
    </FormDialog>
  );
}
