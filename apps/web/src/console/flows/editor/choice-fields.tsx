import { MAX_FLOW_CHOICE_COUNT } from '@inbox/domain';
import { ActionIcon, Button, Group, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { Plus, X } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuestionStep } from '../step-types';
import { useFlowFormContext } from './flow-form';
import { NextStepSelect } from './next-step-select';

interface ChoiceFieldsProps {
  choices: QuestionStep['choices'];
  stepIndex: number;
}

export function ChoiceFields({ choices, stepIndex }: ChoiceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const form = useFlowFormContext();
  const listPath = `steps.${stepIndex}.choices`;

  return (
    <Stack gap="xs" align="start">
      {choices.map(({ nextStepId }, choiceIndex) => {
        const number = choiceIndex + 1;
        return (
          <Group key={choiceIndex} w="100%" gap={4} wrap="nowrap" align="start">
            <SimpleGrid cols={{ base: 1, xs: 2 }} spacing={6} flex={1}>
              <TextInput
                aria-label={t('flowEditor.choice', { number })}
                placeholder={t('flowEditor.choice', { number })}
                {...form.getInputProps(`${listPath}.${choiceIndex}.label`)}
              />
              <NextStepSelect
                aria-label={t('flowEditor.afterChoice', { number })}
                stepIndex={stepIndex}
                fieldPath={`${listPath}.${choiceIndex}.nextStepId`}
                nextStepId={nextStepId}
              />
            </SimpleGrid>
            <ActionIcon
              mt={3}
              aria-label={t('flowEditor.removeChoice', { number })}
              onClick={() => form.removeListItem(listPath, choiceIndex)}
            >
              <X size={18} />
            </ActionIcon>
          </Group>
        );
      })}
      {choices.length < MAX_FLOW_CHOICE_COUNT && (
        <Button
          variant="light"
          size="xs"
          fz={13}
          leftSection={<Plus size={14} />}
          onClick={() => form.insertListItem(listPath, { label: '' })}
        >
          {t('flowEditor.addChoice')}
        </Button>
      )}
    </Stack>
  );
}
