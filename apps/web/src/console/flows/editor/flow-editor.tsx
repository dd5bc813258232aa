import type { Flow, FlowInput } from '@inbox/domain';
import { Button, Grid, Stack, TagsInput, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';
import { Card } from '../../../ui/card';
import { focusFirstInvalidField } from '../../../ui/forms/form-validation';
import { ErrorNotice } from '../../../ui/notice';
import { showSuccessToast } from '../../../ui/toasts';
import { useWorkspaceMutation } from '../../data/mutations';
import { LeaveGuard } from '../../layout/leave-guard';
import { Page } from '../../layout/page';
import type { FlowReferences } from '../flow-references';
import { FlowPreview } from '../preview/flow-preview';
import { createStep } from '../step-types';
import { AddStepMenu } from './add-step-menu';
import { FlowFormProvider, useFlowForm } from './flow-form';
import { StepCard } from './step-card';
import { validateFlow } from './validate-flow';

interface FlowEditorProps {
  flow: Flow | undefined;
  references: FlowReferences;
}

export function FlowEditor({ flow, references }: FlowEditorProps): ReactElement {
  const { t } = useTranslation();
  const form = useFlowForm({
    initialValues: flow ?? { name: '', keywords: [], steps: [createStep('message')] },
    validate: (values) => validateFlow(values, references),
  });
  const save = useWorkspaceMutation(
    (api, body: FlowInput) =>
      flow === undefined
        ? api.sendRequest('/admin/flows', { method: 'POST', body })
        : api.sendRequest(`/admin/flows/${flow.id}`, { method: 'PUT', body }),
    { onSuccess: () => showSuccessToast(t('common.saved')) },
  );
  const saveFlow = form.onSubmit((values) => save.mutate(values), focusFirstInvalidField);

  if (save.isSuccess) {
    return <Navigate to="/flows" />;
  }
  return (
    <Page title={flow?.name ?? t('flows.add')} parent={{ title: t('flows.title'), path: '/flows' }}>
      <Grid gap="lg">
        <Grid.Col span={{ base: 12, lg: 7.5 }}>
          <FlowFormProvider form={form}>
            <Stack gap="sm">
              <Card>
                <TextInput label={t('flowEditor.name')} {...form.getInputProps('name')} />
                <TagsInput
                  mt="md"
                  label={t('flows.keywords')}
                  description={t('flowEditor.keywordsHint')}
                  {...form.getInputProps('keywords')}
                />
              </Card>
              {form.values.steps.map((step, stepIndex) => (
                <StepCard key={step.id} step={step} stepIndex={stepIndex} references={references} />
              ))}
              <AddStepMenu />
            </Stack>
          </FlowFormProvider>
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 4.5 }}>
          <Stack pos="sticky" top={24} gap="sm">
            <FlowPreview steps={form.values.steps} references={references} />
            <ErrorNotice error={save.error} />
            <Button loading={save.isPending} onClick={() => saveFlow()}>
              {t('flowEditor.save')}
            </Button>
          </Stack>
        </Grid.Col>
      </Grid>
      {form.isDirty() && <LeaveGuard message={t('navigation.unsavedChanges')} />}
    </Page>
  );
}
