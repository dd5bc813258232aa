import { radius } from '@inbox/design-tokens';
import { MAX_REPORTED_COUNT } from '@inbox/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_COMPACT_FONT_SCALE, Text } from '../text/text';
import { createThemedStyles } from '../theme/theme';
import { LabeledGraphic } from './labeled-graphic';

export function formatCount(count: number): string {
  return count >= MAX_REPORTED_COUNT ? `${MAX_REPORTED_COUNT - 1}+` : String(count);
}

/** An unread count. Renders nothing for zero. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (count <= 0) {
    return null;
  }

  const formattedCount = formatCount(count);
  return (
    <LabeledGraphic label={t('unreadCount', { formattedCount })} style={styles.badge}>
      <Text
        variant="caption"
        weight={600}
        color="onAccent"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {formattedCount}
      </Text>
    </LabeledGraphic>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    justifyContent: 'center',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
