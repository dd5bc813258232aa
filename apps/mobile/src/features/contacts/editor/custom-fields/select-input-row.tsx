import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../../ui/display/icon';
import { OptionRow } from '../../../../ui/sheets/option-row';
import { Sheet } from '../../../../ui/sheets/sheet';
import { FieldRow, FieldValue } from '../../field-row';
import type { InputRowProps } from './input-row-props';

export function SelectInputRow({ label, value, options, onChange }: InputRowProps & { options: string[] }): ReactNode {
  const { t } = useTranslation('contacts');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isEmpty = value === '';

  function selectOption(option: string): void {
    setIsSheetOpen(false);
    onChange(option);
  }

  return (
    <>
      <FieldRow label={label} onPress={() => setIsSheetOpen(true)}>
        <FieldValue color={isEmpty ? 'textTertiary' : 'text'}>{isEmpty ? t('editor.chooseOption') : value}</FieldValue>
        <Icon icon={ChevronRight} size={18} color="textTertiary" />
      </FieldRow>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={label}>
        <OptionRow label={t('editor.noOption')} isSelected={isEmpty} onPress={() => selectOption('')} />
        {options.map((option) => (
          <OptionRow key={option} label={option} isSelected={option === value} onPress={() => selectOption(option)} />
        ))}
      </Sheet>
    </>
  );
}
