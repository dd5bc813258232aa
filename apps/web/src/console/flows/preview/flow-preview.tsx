import { isolateText, type FlowStep } from '@inbox/domain';
import { ActionIcon, Flex, Group, Stack, Title } from '@mantine/core';
import { RotateCcw } from 'lucide-react';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/card';
import { MessageText } from '../../../ui/message-text';
import { PreviewBubble } from '../../../ui/preview-bubble';
import { resolveStepReference, type FlowReferences } from '../flow-references';
import { stepIcons } from '../step-types';
import { AnswerInput } from './answer-input';
import { simulateFlow } from './simulate-flow';

export function FlowPreview({ steps, references }: { steps: FlowStep[]; references: FlowReferences }): ReactElement {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState<Record<string, string>>({});
  const { executedSteps, openQuestion } = simulateFlow(steps, answers);

  function describeStepValue(step: FlowStep): string | undefined {
    if (step.type === 'wait') {
      return t('flowEditor.duration', { durationSec: step.durationSec });
    }
    return step.type === 'set_status'
      ? t(`flowEditor.statuses.${step.status}`)
      : resolveStepReference(step, references)?.label;
  }

  return (
    <Card p="md">
      <Group justify="space-between" mb="xs">
        <Title order={2}>{t('common.preview')}</Title>
        <ActionIcon aria-label={t('flowEditor.restartPreview')} onClick={() => setAnswers({})}>
          <RotateCcw size={18} />
        </ActionIcon>
      </Group>
      <Flex
        role="region"
        aria-label={t('common.preview')}
        tabIndex={0}
        direction="column-reverse"
        h="clamp(240px, 100dvh - 300px, 480px)"
        bdrs="md"
        bg="var(--backgroundGrouped)"
        style={{ overflowY: 'auto' }}
      >
        <Stack gap={8} p="sm" mb="auto">
          {executedSteps.map(({ step, answer }) => (
            <Fragment key={step.id}>
              {'text' in step ? (
                <PreviewBubble>
                  <MessageText text={step.text || '…'} />
                </PreviewBubble>
              ) : (
                <ActionLine type={step.type} value={describeStepValue(step)} />
              )}
              {answer && (
                <PreviewBubble isFromCustomer>
                  <MessageText text={answer} />
                </PreviewBubble>
              )}
            </Fragment>
          ))}
          {openQuestion === null ? (
            <ActionLine type="handoff" />
          ) : (
            <AnswerInput
              key={openQuestion.id}
              question={openQuestion}
              onAnswer={(answer) => setAnswers({ ...answers, [openQuestion.id]: answer })}
            />
          )}
        </Stack>
      </Flex>
    </Card>
  );
}

/** A step that the customer does not see. */
function ActionLine({ type, value }: { type: FlowStep['type']; value?: string }): ReactElement {
  const { t } = useTranslation();
  const Icon = stepIcons[type];
  return (
    <Group justify="center" gap={6} py={4} c="dimmed" fz={13}>
      <Icon size={14} />
      {t(`flowEditor.stepTypes.${type}`)}
      {value && `: ${isolateText(value)}`}
    </Group>
  );
}
