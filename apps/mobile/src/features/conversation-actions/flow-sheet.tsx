import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { Chip } from '../../ui/display/chip';
import { IconCircle } from '../../ui/display/icon-circle';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ActionRow } from '../../ui/sheets/action-row';
import { Sheet } from '../../ui/sheets/sheet';
import { SheetDescription } from '../../ui/sheets/sheet-texts';
import { ListQueryFallback } from '../requests/list-query-fallback';
import { useServerAction } from '../requests/use-server-action';
import { startFlowRun, useGetFlowsQuery } from './flow-requests';
import type { ConversationSheetContentProps, ConversationSheetProps } from './conversation-sheet-props';

export function FlowSheet({ isOpen, conversation, onClose }: ConversationSheetProps): ReactNode {
  const { t } = useTranslation('conversationActions');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('flow.title')}>
      <FlowList conversation={conversation} onClose={onClose} />
    </Sheet>
  );
}

function FlowList({ conversation, onClose }: ConversationSheetContentProps): ReactNode {
  const { t } = useTranslation('conversationActions');
  const dispatch = useAppDispatch();
  const runServerAction = useServerAction();
  const flowsQuery = useGetFlowsQuery();

  function handleSelect(flowId: string): void {
    onClose();
    runServerAction(() => dispatch(startFlowRun(conversation.id, flowId)));
  }

  if (!flowsQuery.data) {
    return <ListQueryFallback query={flowsQuery} />;
  }
  if (flowsQuery.data.length === 0) {
    return <EmptyState icon={Workflow} tone="bot" title={t('flow.emptyTitle')} message={t('flow.emptyMessage')} />;
  }
  return (
    <>
      <SheetDescription>{t('flow.description')}</SheetDescription>
      {flowsQuery.data.map(({ id, name, steps }) => (
        <ActionRow
          key={id}
          label={name}
          description={steps.find((step) => 'text' in step)?.text.split('\n')[0]}
          leading={<IconCircle icon={Workflow} tone="bot" size={40} />}
          trailing={<Chip label={t('flow.stepCount', { count: steps.length })} />}
          onPress={() => handleSelect(id)}
        />
      ))}
    </>
  );
}
