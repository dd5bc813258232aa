import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Checkbox } from '../controls/checkbox';
import { Icon } from '../display/icon';
import { ActionRow, type ActionRowProps } from './action-row';

interface OptionRowProps extends Omit<ActionRowProps, 'trailing' | 'isDestructive'> {
  isSelected: boolean;
  selection?: 'single' | 'multiple';
}

export function OptionRow({ isSelected, selection = 'single', ...props }: OptionRowProps): ReactNode {
  if (selection === 'multiple') {
    return (
      <ActionRow role="checkbox" aria-checked={isSelected} trailing={<Checkbox isChecked={isSelected} />} {...props} />
    );
  }
  return (
    <ActionRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon icon={Check} color="accentText" />}
      {...props}
    />
  );
}
