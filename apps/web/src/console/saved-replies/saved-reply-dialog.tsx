import { renderSavedReply, savedReplyInputSchema, type SavedReply, type SavedReplyInput } from '@inbox/domain';
import { Button, Group, Stack, Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { Plus } from 'lucide-react';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../ui/dialogs/form-dialog';
import { validateWithSchema } from '../../ui/forms/form-validation';
import { MessageText } from '../../ui/message-text';
import { PreviewBubble } from '../../ui/preview-bubble';
import { useWorkspaceMutation } from '../data/mutations';
import { useConsoleSession } from '../session/console-context';

const VARIABLE_PERSONS = ['contact', 'agent'] as const;

interface SavedReplyDialogProps {
  savedReply?: SavedReply;
  onClose: () => void;
}

export function SavedReplyDialog({ savedReply, onClose }: SavedReplyDialogProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useConsoleSession();
  const bodyInput = useRef<HTMLTextAreaElement>(null);
  const form = useForm<SavedReplyInput>({
    initialValues: savedReply ?? { shortcut: '', body: '' },
    validate: (values) => validateWithSchema(savedReplyInputSchema, values, { shortcut: t('savedReplies.noSpaces') }),
  });
  const save = useWorkspaceMutation((api, body: SavedReplyInput) =>
    savedReply === undefined
      ? api.sendRequest('/admin/saved-replies', { method: 'POST', body })
      : api.sendRequest(`/admin/saved-replies/${savedReply.id}`, { method: 'PUT', body }),
  );
  const previewNames = { contact: t('savedReplies.sampleContactName'), agent: user.displayName };

  function insertVariable(variable: string): void {
    const input = bodyInput.current;
    if (input !== null) {
      input.setRangeText(variable, input.selectionStart, input.selectionEnd, 'end');
      input.focus();
      form.setFieldValue('body', input.value);
    }
  }

  return (
    <FormDialog
      title={t(savedReply ? 'savedReplies.edit' : 'savedReplies.add')}
      form={form}
      mutation={save}
      onClose={onClose}
    >
      <TextInput
        label={t('savedReplies.shortcut')}
        leftSection="/"
        data-autofocus
        {...form.getInputProps('shortcut')}
      />
      <Textarea
        ref={bodyInput}
        label={t('savedReplies.body')}
        dir="auto"
        autosize
        minRows={3}
        maxRows={10}
        {...form.getInputProps('body')}
      />
      <Group gap={6} mt={-6}>
        {VARIABLE_PERSONS.map((person) => (
          <Button
            key={person}
            variant="light"
            size="xs"
            fz={13}
            leftSection={<Plus size={14} />}
            onClick={() => insertVariable(`{{${person}.firstName}}`)}
          >
            {t(`savedReplies.variables.${person}`)}
          </Button>
        ))}
      </Group>
      {form.values.body.trim() !== '' && (
        <Stack role="group" aria-label={t('common.preview')} bg="var(--backgroundGrouped)" bdrs="md" p="sm">
          <PreviewBubble>
            <MessageText text={renderSavedReply(form.values.body, previewNames)} />
          </PreviewBubble>
        </Stack>
      )}
    </FormDialog>
  );
}
