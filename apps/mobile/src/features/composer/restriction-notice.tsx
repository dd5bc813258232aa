import { size, spacing } from '@inbox/design-tokens';
import { channelCapabilities, type Conversation } from '@inbox/domain';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Lock from 'lucide-react-native/icons/lock';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useUpdateContactMutation } from '../../store/contacts/contacts-api';
import { fetchConversation } from '../../store/conversations/conversation-thunks';
import { selectDraft } from '../../store/drafts/drafts-slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Button } from '../../ui/controls/button';
import { IconCircle } from '../../ui/display/icon-circle';
import { MAX_PINNED_FONT_SCALE, Text } from '../../ui/text/text';
import { useHasLargeText } from '../../ui/text/use-has-large-text';
import type { Tone } from '../../ui/theme/tones';
import { useContactFirstName } from '../contacts/contact-name';
import type { SendRestriction } from '../conversation/send-restriction';
import { useThreadContext } from '../conversation/thread/thread-context';
import { useServerAction } from '../requests/use-server-action';

type NoticeName = SendRestriction | 'template_required' | 'first_message';

/** Of the window's height. The rest keeps the messages readable at a large font size. */
const MAX_HEIGHT_RATIO = 0.42;

const NOTICE_ICONS: Record<NoticeName, { icon: LucideIcon; tone: Tone }> = {
  contact_blocked: { icon: Ban, tone: 'danger' },
  channel_inactive: { icon: Unplug, tone: 'neutral' },
  window_closed: { icon: Lock, tone: 'warning' },
  template_required: { icon: Lock, tone: 'warning' },
  first_message: { icon: LayoutTemplate, tone: 'accent' },
};

interface RestrictionNoticeProps {
  conversation: Conversation;
  restriction: SendRestriction;
  onAddNote: () => void;
}

/** Replaces the input while free text cannot be sent. The explanation scrolls at large font sizes. */
export function RestrictionNotice({ conversation, restriction, onAddNote }: RestrictionNoticeProps): ReactNode {
  const { t } = useTranslation(['composer', 'templates']);
  const { openTemplates } = useThreadContext();
  const name = useContactFirstName(conversation.contact);
  const draft = useAppSelector((state) => selectDraft(state, conversation.id, 'reply'));
  const { height: windowHeight } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const noticeName = getNoticeName(conversation, restriction);
  const canSendTemplate = noticeName === 'template_required' || noticeName === 'first_message';
  const canUnblock = noticeName === 'contact_blocked';

  return (
    <View style={[styles.notice, { maxHeight: windowHeight * MAX_HEIGHT_RATIO }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.explanation}>
        {!hasLargeText && <IconCircle {...NOTICE_ICONS[noticeName]} size={size.avatarHeader} />}
        <View style={styles.texts}>
          <Text variant="headline" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {t(`restrictions.${noticeName}.title`)}
          </Text>
          <Text variant="subhead" color="textSecondary" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {t(`restrictions.${noticeName}.message`, { name })}
          </Text>
          {draft !== '' && (
            <Text
              variant="subhead"
              weight={500}
              color="accentText"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            >
              {t('savedDraft', { draft })}
            </Text>
          )}
        </View>
      </ScrollView>
      <View style={styles.actions}>
        {canSendTemplate && (
          <NoticeButton
            icon={LayoutTemplate}
            label={t('templates:title')}
            onPress={openTemplates}
            style={styles.primary}
          />
        )}
        {canUnblock && <UnblockButton conversation={conversation} />}
        <NoticeButton
          variant="secondary"
          icon={StickyNote}
          label={t(canSendTemplate || canUnblock ? 'shortNote' : 'note')}
          aria-label={t('note')}
          onPress={onAddNote}
          style={styles.secondary}
        />
      </View>
    </View>
  );
}

/** With large text it omits `icon`, so that two buttons fit on one line. */
function NoticeButton({ icon, ...props }: ComponentProps<typeof Button>): ReactNode {
  const hasLargeText = useHasLargeText();
  return <Button {...props} icon={hasLargeText ? undefined : icon} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} />;
}

function UnblockButton({ conversation: { id, contactId } }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('composer');
  const dispatch = useAppDispatch();
  const runServerAction = useServerAction();
  const [updateContact, { isLoading }] = useUpdateContactMutation();

  async function unblockContact(): Promise<void> {
    await updateContact({ contactId, changes: { blocked: false } }).unwrap();
    await dispatch(fetchConversation(id));
  }

  return (
    <NoticeButton
      label={t('unblock')}
      isLoading={isLoading}
      onPress={() => runServerAction(unblockContact)}
      style={styles.primary}
    />
  );
}

function getNoticeName({ channelType, lastInboundAt }: Conversation, restriction: SendRestriction): NoticeName {
  if (restriction !== 'window_closed' || !channelCapabilities[channelType].supportsTemplates) {
    return restriction;
  }
  return lastInboundAt === null ? 'first_message' : 'template_required';
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: 14, paddingBottom: spacing.sm },
  explanation: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  primary: { flexGrow: 8, paddingHorizontal: spacing.md },
  secondary: { flexGrow: 1, paddingHorizontal: spacing.md },
});
