import { spacing } from '@inbox/design-tokens';
import { useEffect, useEffectEvent, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice, type DatePickerOptions, type InlineDatePickerProps } from '../../device/device';
import { useLanguage } from '../../i18n/i18n';
import { Button } from '../controls/button';
import { useTheme } from '../theme/theme';
import { Sheet, type SheetVisibilityProps } from './sheet';

interface DatePickerSheetProps extends SheetVisibilityProps, DatePickerOptions {
  title: string;
  /** Called after `onClose`, unless the user cancels. */
  onConfirm: (date: Date) => void;
}

/** Shows the platform's date picker: inside a sheet on iOS, and as a system dialog on Android. */
export function DatePickerSheet({ isOpen, onClose, onConfirm, title, ...options }: DatePickerSheetProps): ReactNode {
  const { datePicker } = useDevice();

  function handleResult(date: Date | null): void {
    onClose();
    if (date) {
      onConfirm(date);
    }
  }

  if (datePicker.presentation === 'dialog') {
    return isOpen && <DialogPicker openDialog={() => datePicker.open(options).then(handleResult)} />;
  }
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <InlinePicker PickerView={datePicker.View} label={title} options={options} onConfirm={handleResult} />
    </Sheet>
  );
}

function DialogPicker({ openDialog }: { openDialog: () => Promise<void> }): null {
  const handleMount = useEffectEvent(openDialog);
  useEffect(() => {
    void handleMount();
  }, []);
  return null;
}

interface InlinePickerProps {
  PickerView: ComponentType<InlineDatePickerProps>;
  label: string;
  options: DatePickerOptions;
  onConfirm: (date: Date) => void;
}

function InlinePicker({ PickerView, label, options, onConfirm }: InlinePickerProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const language = useLanguage();
  const [date, setDate] = useState(options.value);
  return (
    <View style={styles.content}>
      <PickerView
        {...options}
        value={date}
        onChange={setDate}
        language={language}
        colorScheme={scheme}
        accessibilityLabel={label}
      />
      <Button label={t('done')} onPress={() => onConfirm(date)} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
