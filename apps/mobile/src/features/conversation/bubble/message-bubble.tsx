import { colorsByScheme, radius, spacing, type ColorRole } from '@inbox/design-tokens';
import type { MediaKind } from '@inbox/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { LabeledGraphic } from '../../../ui/display/labeled-graphic';
import { Text } from '../../../ui/text/text';
import { ColorSchemeContext, createThemedStyles, useTheme } from '../../../ui/theme/theme';
import { CONTENT_WIDTH, isVisualKind } from '../../media/bubbles/visual-frame';
import { ContentLabel } from '../content/content-label';
import { MessageBody } from '../content/message-body';
import { MessageOrigin } from '../content/message-origin';
import { getQueuedAttachment, type ThreadMessage } from '../thread/thread-message';
import { BUBBLE_TEXT_INSET } from './bubble-parts';
import { MessageAttachments } from './message-attachments';
import { MessageFooter } from './message-footer';
import { MessageQuote } from './message-quote';

const BUBBLE_PADDING = 3;

export interface MessageBubbleProps {
  message: ThreadMessage;
  hasSenderName: boolean;
}

export function MessageBubble({ message, hasSenderName }: MessageBubbleProps): ReactNode {
  const { t } = useTranslation('conversation');
  const { colors } = useTheme();
  const styles = useStyles();
  const footerPosition = getFooterPosition(message);
  const footer = (
    <MessageFooter message={message} hasSenderName={hasSenderName} isOverlay={footerPosition === 'overlay'} />
  );

  return (
    <>
      <View style={[styles.bubble, styles[message.direction], { backgroundColor: colors[getBubbleColor(message)] }]}>
        {message.origin && <MessageOrigin origin={message.origin} />}
        {message.content && <ContentLabel content={message.content} />}
        {message.replyTo && <MessageQuote quote={message.replyTo} />}
        <MessageAttachments message={message} footer={footerPosition === 'attachment' ? footer : undefined} />
        <MessageBody message={message} />
        {footerPosition === 'below' && <View style={styles.footer}>{footer}</View>}
        {footerPosition === 'overlay' && (
          <View style={styles.overlayFooter}>
            <ColorSchemeContext value="dark">{footer}</ColorSchemeContext>
          </View>
        )}
      </View>
      {message.reaction ? (
        <LabeledGraphic label={t('message.reaction', { emoji: message.reaction })} style={styles.reaction}>
          <Text variant="subhead" numberOfLines={1}>
            {message.reaction}
          </Text>
        </LabeledGraphic>
      ) : null}
    </>
  );
}

export function getBubbleAlignment(message: ThreadMessage): ViewStyle {
  return {
    alignSelf: message.direction === 'in' ? 'flex-start' : 'flex-end',
    // A caption wraps at the width of its attachment.
    maxWidth: getLastAttachmentKind(message) ? CONTENT_WIDTH + 2 * BUBBLE_PADDING : '82%',
  };
}

function getLastAttachmentKind(message: ThreadMessage): MediaKind | undefined {
  return (getQueuedAttachment(message) ?? message.attachments.at(-1))?.kind;
}

function getBubbleColor({ status, kind, senderType, direction, attachments }: ThreadMessage): ColorRole {
  if (status === 'failed') {
    return 'dangerSoft';
  }
  if (kind === 'sticker' && attachments.length > 0) {
    return 'backgroundGrouped';
  }
  if (kind === 'note') {
    return 'warningSoft';
  }
  if (senderType === 'bot') {
    return 'botSoft';
  }
  return direction === 'in' ? 'bubbleInbound' : 'bubbleOutbound';
}

function getFooterPosition(message: ThreadMessage): 'below' | 'overlay' | 'attachment' {
  const attachmentKind = getLastAttachmentKind(message);
  if (!attachmentKind || message.body || message.content) {
    return 'below';
  }
  return isVisualKind(attachmentKind) ? 'overlay' : 'attachment';
}

const useStyles = createThemedStyles((colors) => ({
  bubble: { padding: BUBBLE_PADDING, borderRadius: radius.bubble },
  in: { borderBottomStartRadius: radius.bubbleTail },
  out: { borderBottomEndRadius: radius.bubbleTail },
  footer: { alignSelf: 'flex-end', maxWidth: '100%', paddingHorizontal: BUBBLE_TEXT_INSET, paddingBottom: 3 },
  overlayFooter: {
    position: 'absolute',
    end: BUBBLE_TEXT_INSET,
    bottom: BUBBLE_TEXT_INSET,
    maxWidth: '90%',
    paddingHorizontal: 7,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colorsByScheme.dark.scrim,
    pointerEvents: 'none',
  },
  reaction: {
    alignSelf: 'flex-start',
    marginTop: -spacing.sm,
    marginStart: spacing.sm,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderWidth: 2,
    borderColor: colors.backgroundGrouped,
    borderRadius: radius.pill,
    backgroundColor: colors.bubbleInbound,
  },
}));
