import type { CustomField } from '@inbox/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGetCustomFieldsQuery } from '../../../../store/contacts/contacts-api';
import { Switch } from '../../../../ui/controls/switch';
import { ListGroup } from '../../../../ui/layout/list-group';
import { FieldRow } from '../../field-row';
import { SectionFallback } from '../../section-fallback';
import type { ContactFormControl } from '../contact-form';
import { FormSection } from '../form-section';
import { DateInputRow } from './date-input-row';
import { SelectInputRow } from './select-input-row';
import { TextInputRow } from './text-input-row';

export function CustomFieldInputs({ control }: { control: ContactFormControl }): ReactNode {
  const { t } = useTranslation('contacts');
  const fieldsQuery = useGetCustomFieldsQuery();
  const customFields = fieldsQuery.data;

  if (customFields?.length === 0) {
    return null;
  }
  return (
    <FormSection label={t('fields.details')}>
      <ListGroup>
        {!customFields && <SectionFallback query={fieldsQuery} />}
        {customFields?.map((customField) => (
          <CustomFieldInput key={customField.id} control={control} customField={customField} />
        ))}
      </ListGroup>
    </FormSection>
  );
}

function CustomFieldInput({
  control,
  customField,
}: {
  control: ContactFormControl;
  customField: CustomField;
}): ReactNode {
  const { id, type, label, options } = customField;
  const { field, fieldState } = useController({ control, name: `customValues.${id}` });
  const isOn = field.value === true;
  const rowProps = { label, value: String(field.value ?? ''), onChange: field.onChange };

  switch (type) {
    case 'boolean':
      return (
        <FieldRow role="switch" aria-checked={isOn} label={label} onPress={() => field.onChange(!isOn)}>
          <Switch isOn={isOn} />
        </FieldRow>
      );
    case 'date':
      return <DateInputRow {...rowProps} />;
    case 'select':
      return <SelectInputRow {...rowProps} options={options ?? []} />;
    case 'text':
    case 'number':
      return (
        <TextInputRow
          {...rowProps}
          ref={field.ref}
          isNumeric={type === 'number'}
          isInvalid={fieldState.invalid}
          onBlur={field.onBlur}
        />
      );
  }
}
