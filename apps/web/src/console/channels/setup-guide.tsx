import type { AdminChannel } from '@inbox/domain';
import { Center, Group, Stack, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../ui/card';
import { CopyField } from '../../ui/forms/copy-field';
import { getToneProps } from '../../ui/tones';
import { ConnectionTest } from './connection-test';

const webhookFieldsByType = {
  whatsapp:
    'messages, user_id_update, message_template_status_update, message_template_components_update, template_category_update',
  messenger:
    'messages, message_echoes, message_deliveries, message_reads, message_reactions, message_edits, messaging_postbacks, messaging_referrals, standby',
  instagram:
    'messages, messaging_seen, message_reactions, message_edit, messaging_postbacks, messaging_referral, standby',
};

interface SetupStep {
  instruction: string;
  content?: ReactNode;
}

export function SetupGuide({ channel }: { channel: AdminChannel }): ReactElement {
  const { t } = useTranslation();
  const steps = useSetupSteps(channel);
  return (
    <SectionCard title={t('channelSetup.title')}>
      <Stack component="ol" gap="xl" m={0} p={0}>
        {steps.map(({ instruction, content }, stepIndex) => (
          <Group key={instruction} component="li" wrap="nowrap" align="start" gap="sm">
            <Center {...getToneProps('info')} w={24} h={24} flex="none" bdrs="50%" fz={13} fw={600}>
              {stepIndex + 1}
            </Center>
            <Stack flex={1} gap="sm">
              <Text>{instruction}</Text>
              {content}
            </Stack>
          </Group>
        ))}
      </Stack>
    </SectionCard>
  );
}

function useSetupSteps({ id, type, webhookUrl, verifyToken, embedSnippet }: AdminChannel): SetupStep[] {
  const { t } = useTranslation();
  const webhookUrlField = <CopyField label={t('channelSetup.webhookUrl')} value={webhookUrl ?? ''} />;
  const connectionTest = <ConnectionTest channelId={id} />;

  switch (type) {
    case 'webchat':
      return [
        {
          instruction: t('channelSetup.pasteSnippet'),
          content: <CopyField label={t('channelSetup.snippet')} value={embedSnippet ?? ''} />,
        },
        { instruction: t('channelSetup.checkWebsites') },
        { instruction: t('channelSetup.openWebsite') },
      ];
    case 'telegram':
      return [
        { instruction: t('channelSetup.testTelegram'), content: connectionTest },
        { instruction: t('channelSetup.messageBot') },
      ];
    case 'other':
      return [
        { instruction: t('channelSetup.postEvents'), content: webhookUrlField },
        { instruction: t('channelSetup.testOther'), content: connectionTest },
      ];
    default:
      return [
        {
          instruction: t('channelSetup.enterWebhook'),
          content: (
            <>
              {webhookUrlField}
              <CopyField label={t('channelSetup.verifyToken')} value={verifyToken ?? ''} />
            </>
          ),
        },
        {
          instruction: t('channelSetup.subscribeFields'),
          content: <CopyField label={t('channelSetup.webhookFields')} value={webhookFieldsByType[type]} />,
        },
        { instruction: t('channelSetup.testMeta'), content: connectionTest },
      ];
  }
}
