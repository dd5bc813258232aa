import { addHours } from 'date-fns/addHours';
import { millisecondsInMinute } from 'date-fns/constants';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock1 from 'lucide-react-native/icons/clock-1';
import Clock3 from 'lucide-react-native/icons/clock-3';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDayAndTime } from '../../i18n/date-formats';
import { useLanguage } from '../../i18n/i18n';
import { useServerTime } from '../../store/connection/use-server-time';
import { useToast } from '../../ui/feedback/toast';
import { ActionRow } from '../../ui/sheets/action-row';
import { DatePickerSheet } from '../../ui/sheets/date-picker-sheet';
import { Sheet } from '../../ui/sheets/sheet';
import { SheetDescription } from '../../ui/sheets/sheet-texts';
import type { ConversationSheetContentProps, ConversationSheetProps } from './conversation-sheet-props';
import { getSnoozePresets, type SnoozePreset } from './snooze-presets';
import { useConversationActions } from './use-conversation-actions';

const PRESET_ICONS: Record<SnoozePreset['name'], LucideIcon> = {
  oneHour: Clock1,
  threeHours: Clock3,
  tomorrow: Sunrise,
  nextWeek: CalendarDays,
};

export function SnoozeSheet({ isOpen, ...props }: ConversationSheetProps): ReactNode {
  return isOpen && <SnoozeTimePicker {...props} />;
}

function SnoozeTimePicker({ conversation, onClose }: ConversationSheetContentProps): ReactNode {
  const { t } = useTranslation('conversationActions');
  const language = useLanguage();
  const now = useServerTime(millisecondsInMinute);
  const showToast = useToast();
  const { setSnoozedUntil } = useConversationActions();
  const [isCustomTime, setIsCustomTime] = useState(false);

  function handleSelect(snoozedUntil: Date): void {
    onClose();
    if (snoozedUntil > now) {
      setSnoozedUntil(conversation, snoozedUntil);
    } else {
      showToast({ message: t('snooze.pastTime') });
    }
  }

  return (
    <>
      <Sheet isOpen={!isCustomTime} onClose={onClose} title={t('snooze.title')}>
        <SheetDescription>{t('snooze.description')}</SheetDescription>
        {getSnoozePresets(now).map(({ name, snoozedUntil }) => (
          <ActionRow
            key={name}
            icon={PRESET_ICONS[name]}
            label={t(`snooze.presets.${name}`)}
            description={formatDayAndTime(snoozedUntil, now, language)}
            onPress={() => handleSelect(snoozedUntil)}
          />
        ))}
        <ActionRow icon={CalendarClock} label={t('snooze.custom')} onPress={() => setIsCustomTime(true)} />
      </Sheet>
      <DatePickerSheet
        isOpen={isCustomTime}
        onClose={onClose}
        title={t('snooze.title')}
        mode="datetime"
        value={addHours(now, 1)}
        minimumDate={now}
        onConfirm={handleSelect}
      />
    </>
  );
}
