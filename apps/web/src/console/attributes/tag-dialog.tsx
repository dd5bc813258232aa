import { tagColorSchema, tagInputSchema, type Tag, type TagInput } from '@inbox/domain';
import { Center, Group, Radio, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { Check, TagIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../ui/dialogs/form-dialog';
import { validateWithSchema } from '../../ui/forms/form-validation';
import { getToneProps } from '../../ui/tones';
import { useWorkspaceMutation } from '../data/mutations';

export function TagDialog({ tag, onClose }: { tag?: Tag; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm<TagInput>({
    initialValues: tag ?? { label: '', color: 'blue' },
    validate: (values) => validateWithSchema(tagInputSchema, values, { label: t('tags.noSeparators') }),
  });
  const save = useWorkspaceMutation((api, body: TagInput) =>
    tag === undefined
      ? api.sendRequest('/admin/tags', { method: 'POST', body })
      : api.sendRequest(`/admin/tags/${tag.id}`, { method: 'PATCH', body }),
  );

  return (
    <FormDialog title={t(tag ? 'tags.edit' : 'tags.add')} form={form} mutation={save} onClose={onClose}>
      <TextInput label={t('common.name')} data-autofocus {...form.getInputProps('label')} />
      <Radio.Group label={t('tags.color')} {...form.getInputProps('color')}>
        <Group gap={8}>
          {tagColorSchema.options.map((color) => {
            const isSelected = color === form.values.color;
            return (
              <Radio.Card
                key={color}
                value={color}
                aria-label={t(`tags.colors.${color}`)}
                {...getToneProps(color)}
                bd={isSelected ? '2px solid currentColor' : 0}
                w={44}
                h={44}
              >
                <Center>{isSelected ? <Check size={20} /> : <TagIcon size={18} />}</Center>
              </Radio.Card>
            );
          })}
        </Group>
      </Radio.Group>
    </FormDialog>
  );
}
