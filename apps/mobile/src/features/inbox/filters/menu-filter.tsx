import { spacing } from '@inbox/design-tokens';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { FilterChip } from '../../../ui/controls/filter-chip';
import { TextButton } from '../../../ui/controls/text-button';
import { Sheet } from '../../../ui/sheets/sheet';

export const OPTION_ICON_SIZE = 36;

interface MenuFilterProps {
  title: string;
  selectedLabels: string[];
  leading?: ReactNode;
  /** A multiple selection keeps the sheet open until its button is pressed. */
  selection: 'single' | 'multiple';
  onClear: () => void;
  renderOptions: (closeSheet: () => void) => ReactNode;
}

/** A chip that names its selection, and opens the options in a sheet. Each option applies at once. */
export function MenuFilter({
  title,
  selectedLabels,
  leading,
  selection,
  onClear,
  renderOptions,
}: MenuFilterProps): ReactNode {
  const { t } = useTranslation(['inbox', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const selectedCount = selectedLabels.length;
  const label =
    selectedCount > 1 ? t('filters.selectionCount', { label: title, selectedCount }) : (selectedLabels[0] ?? title);

  function closeSheet(): void {
    setIsOpen(false);
  }

  return (
    <>
      <FilterChip
        hasMenu
        label={label}
        aria-label={[title, ...selectedLabels].join(', ')}
        leading={leading}
        isSelected={selectedCount > 0}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={title}
        headerAccessory={
          <TextButton align="end" label={t('common:clear')} disabled={selectedCount === 0} onPress={onClear} />
        }
      >
        {renderOptions(closeSheet)}
        {selection === 'multiple' && <Button label={t('filters.apply')} onPress={closeSheet} style={styles.button} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.lg },
});
