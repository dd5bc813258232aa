import { spacing } from '@inbox/design-tokens';
import {
  getFirstName,
  getTemplateVariables,
  renderTemplate,
  validateTemplateValues,
  type Conversation,
  type Template,
} from '@inbox/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import type { TemporaryAttachment } from '../../device/media/media-device';
import { Button } from '../../ui/controls/button';
import { TextField } from '../../ui/forms/text-field';
import type { TextInputProps } from '../../ui/forms/text-input';
import { useEnqueueMessage } from '../composer/use-enqueue-message';
import { TemplateHeaderPicker } from '../media/composer/template-header-picker';
import { getVariableLabels } from './template-labels';
import { TemplatePreview } from './template-preview';
import { getVariableHints } from './variable-hints';

const CUSTOMER_NAME_VARIABLES = new Set(['name', 'first_name', 'customer_name']);

const NEXT_FIELD_PROPS: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

interface TemplateFormProps {
  conversation: Conversation;
  template: Template;
  savedValues: string[] | undefined;
  onValuesChange: (values: string[]) => void;
  onSent: () => void;
}

export function TemplateForm({
  conversation,
  template,
  savedValues,
  onValuesChange,
  onSent,
}: TemplateFormProps): ReactNode {
  const { t } = useTranslation(['templates', 'common']);
  const enqueueMessage = useEnqueueMessage(conversation.id);
  const [values, setValues] = useState(savedValues ?? getDefaultValues(template, conversation.contact.name));
  const [editedIndexes, setEditedIndexes] = useState(new Set<number>());
  const [attachment, setAttachment] = useState<TemporaryAttachment | null>(null);

  const labels = getVariableLabels(template, t);
  const hints = getVariableHints(template);
  const templateVars = values.map((value) => value.trim());
  const errors = validateTemplateValues(template, templateVars);
  const mediaFormat = template.header?.format === 'text' ? undefined : template.header?.format;
  const isComplete = errors.every((error) => error === null) && (!mediaFormat || attachment !== null);

  function changeValue(changedIndex: number, changedValue: string): void {
    const nextValues = values.map((value, index) => (index === changedIndex ? changedValue : value));
    setValues(nextValues);
    setEditedIndexes(new Set(editedIndexes).add(changedIndex));
    onValuesChange(nextValues);
  }

  function sendTemplate(): void {
    const rendered = renderTemplate(template, templateVars);
    enqueueMessage(
      { kind: 'template', templateId: template.id, templateVars, rendered, attachment: attachment ?? undefined },
      onSent,
    );
  }

  return (
    <View style={styles.form}>
      <TemplatePreview template={template} values={templateVars} labels={labels} />
      {mediaFormat && (
        <TemplateHeaderPicker
          conversation={conversation}
          format={mediaFormat}
          value={attachment}
          onChange={setAttachment}
        />
      )}
      {labels.map((label, index) => {
        const error = errors[index] === 'empty' && !editedIndexes.has(index) ? null : errors[index];
        return (
          <TextField
            key={index}
            label={label}
            hint={hints[index]}
            value={values[index]}
            error={error && t(`valueErrors.${error}`)}
            onChangeText={(value) => changeValue(index, value)}
            {...(index < labels.length - 1 ? NEXT_FIELD_PROPS : { returnKeyType: 'done' })}
          />
        );
      })}
      <Button label={t('common:send')} disabledReason={isComplete ? null : t('incomplete')} onPress={sendTemplate} />
    </View>
  );
}

function getDefaultValues(template: Template, contactName: string): string[] {
  return getTemplateVariables(template).map(({ name }) =>
    CUSTOMER_NAME_VARIABLES.has(name) ? getFirstName(contactName) : '',
  );
}

const styles = StyleSheet.create({
  form: { gap: 14, paddingTop: spacing.xs },
});
