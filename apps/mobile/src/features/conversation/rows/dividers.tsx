import { radius, spacing } from '@inbox/design-tokens';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDay } from '../../../i18n/date-formats';
import { useLanguage } from '../../../i18n/i18n';
import { useServerTime } from '../../../store/connection/use-server-time';
import { Text } from '../../../ui/text/text';
import { createThemedStyles } from '../../../ui/theme/theme';

export function DayDivider({ date }: { date: Date }): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const now = useServerTime(millisecondsInMinute);
  return (
    <View style={styles.day}>
      <Text role="heading" variant="caption" weight={600} color="textSecondary" align="center">
        {formatDay(date, now, language)}
      </Text>
    </View>
  );
}

export function UnreadDivider(): ReactNode {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  return (
    <View style={styles.unread}>
      <View style={styles.line} />
      <Text role="heading" variant="caption" weight={600} color="accentText" align="center">
        {t('thread.unreadDivider')}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: {
    alignSelf: 'center',
    marginTop: spacing.md,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  unread: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, margin: spacing.md, marginBottom: spacing.xs },
  line: { flex: 1, height: 1, backgroundColor: colors.accentText, opacity: 0.3 },
}));
