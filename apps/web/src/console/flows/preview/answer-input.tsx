import { ActionIcon, Button, Group, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { ArrowUp } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuestionStep } from '../step-types';

interface AnswerInputProps {
  question: QuestionStep;
  onAnswer: (answer: string) => void;
}

export function AnswerInput({ question, onAnswer }: AnswerInputProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ initialValues: { answer: '' } });

  if (question.choices.length > 0) {
    return (
      <Group gap={6}>
        {question.choices.map(({ label }, choiceIndex) => (
          <Button key={choiceIndex} variant="light" size="sm" fz="sm" radius="xl" onClick={() => onAnswer(label)}>
            {label || '…'}
          </Button>
        ))}
      </Group>
    );
  }
  return (
    <form onSubmit={form.onSubmit(({ answer }) => onAnswer(answer))}>
      <TextInput
        radius="xl"
        aria-label={t('flowEditor.sampleAnswer')}
        placeholder={t('flowEditor.sampleAnswer')}
        rightSection={
          <ActionIcon
            type="submit"
            variant="filled"
            color="accent"
            size={32}
            radius="xl"
            aria-label={t('flowEditor.send')}
          >
            <ArrowUp size={18} />
          </ActionIcon>
        }
        {...form.getInputProps('answer')}
      />
    </form>
  );
}
