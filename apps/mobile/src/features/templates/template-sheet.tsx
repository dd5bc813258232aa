import { channelCapabilities, type Template } from '@inbox/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../ui/sheets/sheet';
import { UnsavedChangesGuard } from '../../ui/sheets/unsaved-changes-guard';
import type { ConversationSheetProps } from '../conversation-actions/conversation-sheet-props';
import { ListQueryFallback } from '../requests/list-query-fallback';
import { TemplateChips } from './template-chips';
import { TemplateForm } from './template-form';
import { humanizeIdentifier } from './template-labels';
import { TemplateList } from './template-list';
import { useGetApprovedTemplatesQuery } from './templates-api';

export function TemplateSheet({ isOpen, conversation, onClose }: ConversationSheetProps): ReactNode {
  const { t } = useTranslation('templates');
  const { supportsTemplates } = channelCapabilities[conversation.channelType];
  const templatesQuery = useGetApprovedTemplatesQuery(conversation.channelId, { skip: !supportsTemplates });
  // Held outside the sheet, so that dismissing it by accident loses no typed value.
  const [selectedTemplate, setSelectedTemplate] = useState<Template | null>(null);
  const [valuesByTemplateId, setValuesByTemplateId] = useState<Record<string, string[]>>({});

  function handleSent(): void {
    setSelectedTemplate(null);
    setValuesByTemplateId({});
    onClose();
  }

  function renderList(): ReactNode {
    return (
      <Sheet isOpen={isOpen} onClose={onClose} title={t('title')}>
        {templatesQuery.data ? (
          <TemplateList templates={templatesQuery.data} onSelect={setSelectedTemplate} />
        ) : (
          <ListQueryFallback query={templatesQuery} />
        )}
      </Sheet>
    );
  }

  function renderForm(template: Template): ReactNode {
    return (
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        onBack={() => setSelectedTemplate(null)}
        title={humanizeIdentifier(template.name)}
        headerAccessory={<TemplateChips template={template} />}
      >
        <TemplateForm
          conversation={conversation}
          template={template}
          savedValues={valuesByTemplateId[template.id]}
          onValuesChange={(values) => setValuesByTemplateId({ ...valuesByTemplateId, [template.id]: values })}
          onSent={handleSent}
        />
      </Sheet>
    );
  }

  const hasTypedValues = Object.values(valuesByTemplateId)
    .flat()
    .some((value) => value.trim() !== '');
  return (
    <>
      {selectedTemplate ? renderForm(selectedTemplate) : renderList()}
      <UnsavedChangesGuard hasUnsavedChanges={hasTypedValues} />
    </>
  );
}
