import { radius, spacing } from '@inbox/design-tokens';
import type { QuotedMessage } from '@inbox/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../ui/display/icon';
import { Text } from '../../../ui/text/text';
import { createThemedStyles } from '../../../ui/theme/theme';
import { MESSAGE_KIND_ICONS } from '../message-kind-icons';
import { useThreadContext } from '../thread/thread-context';
import { BubblePanel } from './bubble-parts';
import { useSenderName } from './use-sender-name';

export function MessageQuote({ quote }: { quote: QuotedMessage }): ReactNode {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const { showMessage } = useThreadContext();
  const senderName = useSenderName(quote);
  return (
    <BubblePanel
      accessibilityHint={t('message.showOriginal')}
      onPress={() => showMessage(quote.sequence)}
      style={styles.quote}
    >
      <View style={styles.bar} />
      <Text variant="subhead" weight={600} color="accentText" numberOfLines={1}>
        {senderName}
      </Text>
      <MessageExcerpt message={quote} />
    </BubblePanel>
  );
}

/** One line that identifies `message`: its text, or the name of its kind. */
export function MessageExcerpt({ message }: { message: QuotedMessage }): ReactNode {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const icon = MESSAGE_KIND_ICONS[message.kind];
  const placeholder = message.unsentAt === null ? t(`kinds.${message.kind}`) : t('unsent');
  const singleLineBody = (message.body ?? '').replace(/\s+/g, ' ');
  return (
    <View style={styles.excerpt}>
      {icon && <Icon icon={icon} size={15} color="textSecondary" />}
      <Text variant="subhead" color="textSecondary" numberOfLines={1} style={styles.excerptText}>
        {singleLineBody || placeholder}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quote: {
    paddingStart: spacing.md,
    paddingVertical: 5,
    borderBottomStartRadius: radius.chip,
    borderBottomEndRadius: radius.chip,
  },
  bar: { position: 'absolute', start: 0, top: 0, bottom: 0, width: 3, backgroundColor: colors.accentText },
  excerpt: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  excerptText: { flexShrink: 1 },
}));
