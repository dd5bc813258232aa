import {
  agentVisibilitySchema,
  countrySchema,
  updateWorkspaceSchema,
  type Language,
  type UpdateWorkspaceRequest,
} from '@inbox/domain';
import { Button, Group, Select, SimpleGrid, TextInput, type ComboboxItem } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/i18n';
import { SectionCard } from '../../ui/card';
import { ChoiceCards } from '../../ui/forms/choice-cards';
import { focusFirstInvalidField, validateWithSchema } from '../../ui/forms/form-validation';
import { ErrorNotice } from '../../ui/notice';
import { showSuccessToast } from '../../ui/toasts';
import { useWorkspaceMutation } from '../data/mutations';
import { LeaveGuard } from '../layout/leave-guard';
import { Page } from '../layout/page';
import { useConsoleSession } from '../session/console-context';
import { ServerCard } from './server-card';

export function WorkspacePage(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name, country, agentVisibility } = useConsoleSession().workspace;
  const countryOptions = useMemo(() => listCountryOptions(language), [language]);
  const form = useForm<UpdateWorkspaceRequest>({
    initialValues: { name, country, agentVisibility },
    validate: (values) => validateWithSchema(updateWorkspaceSchema, values),
  });
  const update = useWorkspaceMutation(
    (api, body: UpdateWorkspaceRequest) => api.sendRequest('/admin/workspace', { method: 'PATCH', body }),
    {
      onSuccess: (_result, savedValues) => {
        form.resetDirty(savedValues);
        showSuccessToast(t('common.saved'));
      },
    },
  );

  return (
    <Page title={t('workspace.title')} description={t('workspace.description')}>
      <form noValidate onSubmit={form.onSubmit((values) => update.mutate(values), focusFirstInvalidField)}>
        <SectionCard title={t('common.settings')}>
          <SimpleGrid cols={{ base: 1, md: 2 }}>
            <TextInput
              label={t('workspace.name')}
              description={t('workspace.nameHint')}
              {...form.getInputProps('name')}
            />
            <Select
              label={t('workspace.country')}
              description={t('workspace.countryHint')}
              searchable
              nothingFoundMessage={t('common.noOptions')}
              data={countryOptions}
              {...form.getInputProps('country')}
            />
          </SimpleGrid>
          <ChoiceCards
            label={t('workspace.visibility')}
            choices={agentVisibilitySchema.options.map((value) => ({
              value,
              label: t(`workspace.visibilities.${value}.title`),
              description: t(`workspace.visibilities.${value}.description`),
            }))}
            {...form.getInputProps('agentVisibility')}
          />
          <ErrorNotice error={update.error} />
          <Group justify="end">
            <Button type="submit" loading={update.isPending}>
              {t('common.save')}
            </Button>
          </Group>
        </SectionCard>
      </form>
      <ServerCard />
      {form.isDirty() && <LeaveGuard message={t('navigation.unsavedChanges')} />}
    </Page>
  );
}

function listCountryOptions(language: Language): ComboboxItem[] {
  const countryNames = new Intl.DisplayNames(language, { type: 'region' });
  return countrySchema.options
    .map((value) => ({ value, label: countryNames.of(value) ?? value }))
    .sort((first, second) => first.label.localeCompare(second.label, language));
}
