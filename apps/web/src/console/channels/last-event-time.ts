import { useTranslation } from 'react-i18next';
import { formatRelativeTime } from '../../i18n/formats';
import { useLanguage } from '../../i18n/i18n';

export function LastEventTime({ timestamp }: { timestamp: string | null }): string {
  const { t } = useTranslation();
  const language = useLanguage();
  return timestamp === null ? t('channels.never') : formatRelativeTime(timestamp, language);
}
