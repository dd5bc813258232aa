import type { ReactNode } from 'react';
import { formatListTimestamp } from '../../../i18n/date-formats';
import { useLanguage } from '../../../i18n/i18n';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/text/text';
import { useRowContext } from './row-context';

export function RowTimestamp({ timestamp, isUnread = false }: { timestamp: string; isUnread?: boolean }): ReactNode {
  const { now } = useRowContext();
  const language = useLanguage();
  return (
    <Text
      variant="caption"
      color={isUnread ? 'accentText' : 'textTertiary'}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {formatListTimestamp(timestamp, now, language)}
    </Text>
  );
}
