import type { Conversation } from '@inbox/domain';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Unplug from 'lucide-react-native/icons/unplug';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDeadline } from '../../../i18n/date-formats';
import { useLanguage } from '../../../i18n/i18n';
import { useAppDispatch } from '../../../store/hooks';
import { useChannel } from '../../../store/server-api';
import { Banner } from '../../../ui/feedback/banner';
import { stopFlowRun } from '../../conversation-actions/flow-requests';
import { useConversationActions } from '../../conversation-actions/use-conversation-actions';
import { OfflineBanner } from '../../requests/offline-banner';
import { useServerAction } from '../../requests/use-server-action';

export function ConversationBanners({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation(['conversation', 'errors']);
  const { id, channelId, runningFlowName, snoozedUntil } = conversation;
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const channel = useChannel(channelId);
  const runServerAction = useServerAction();
  const { setSnoozedUntil } = useConversationActions();

  return (
    <>
      <OfflineBanner message={t('banners.offline')} />
      {channel?.active && channel.errorCode !== null && (
        <Banner tone="danger" icon={Unplug} message={t(`errors:delivery.${channel.errorCode}`)} />
      )}
      {runningFlowName !== null && (
        <Banner
          tone="bot"
          icon={Workflow}
          message={t('banners.flowRunning', { flowName: runningFlowName })}
          action={{ label: t('banners.stopFlow'), onPress: () => runServerAction(() => dispatch(stopFlowRun(id))) }}
        />
      )}
      {snoozedUntil !== null && (
        <Banner
          tone="accent"
          icon={AlarmClock}
          message={t('banners.snoozed', { time: formatDeadline(snoozedUntil, Date.now(), language) })}
          action={{ label: t('banners.unsnooze'), onPress: () => setSnoozedUntil(conversation, null) }}
        />
      )}
    </>
  );
}
