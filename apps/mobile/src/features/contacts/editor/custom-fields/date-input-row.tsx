import { spacing } from '@inbox/design-tokens';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../../i18n/date-formats';
import { useLanguage } from '../../../../i18n/i18n';
import { IconButton } from '../../../../ui/controls/icon-button';
import { Icon } from '../../../../ui/display/icon';
import { DatePickerSheet } from '../../../../ui/sheets/date-picker-sheet';
import { FieldRow, FieldValue } from '../../field-row';
import type { InputRowProps } from './input-row-props';

/** `value` is a `YYYY-MM-DD` string. It is parsed and formatted in local time, so the day never shifts. */
export function DateInputRow({ label, value, onChange }: InputRowProps): ReactNode {
  const { t } = useTranslation('contacts');
  const language = useLanguage();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = value === '' ? null : parseISO(value);

  return (
    <View style={styles.container}>
      <FieldRow
        label={label}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.row, date && styles.rowBeforeButton]}
      >
        {date ? (
          <FieldValue>{formatDate(date, language)}</FieldValue>
        ) : (
          <>
            <Icon icon={Calendar} size={18} color="accentText" />
            <FieldValue color="accentText">{t('editor.pickDate')}</FieldValue>
          </>
        )}
      </FieldRow>
      {date && (
        <IconButton
          icon={CircleX}
          iconSize={18}
          color="textTertiary"
          label={t('editor.clearValue', { label })}
          onPress={() => onChange('')}
          style={styles.clearButton}
        />
      )}
      <DatePickerSheet
        isOpen={isPickerOpen}
        title={label}
        mode="date"
        value={date ?? new Date()}
        onConfirm={(pickedDate) => onChange(formatISO(pickedDate, { representation: 'date' }))}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  rowBeforeButton: { paddingEnd: 0 },
  clearButton: { marginEnd: spacing.xxs },
});
