import { spacing } from '@inbox/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable, type ControlProps } from '../controls/pressable';
import { Switch } from '../controls/switch';
import { Icon } from '../display/icon';
import { Text } from '../text/text';

interface ListRowProps extends Omit<ControlProps, 'style'> {
  label: string;
  icon?: LucideIcon;
  value?: string | null;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
}

/** A row of a `ListGroup`. Without `onPress` it is static. */
export function ListRow({
  label,
  icon,
  value,
  trailing,
  hasChevron = false,
  isDestructive = false,
  ...props
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon icon={icon} size={20} color={isDestructive ? 'danger' : 'textSecondary'} />}
      <View style={styles.texts}>
        <Text color={isDestructive ? 'danger' : 'text'} style={styles.text}>
          {label}
        </Text>
        {value ? (
          <Text color="textSecondary" style={styles.text}>
            {value}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textTertiary" />}
    </>
  );

  if (!props.onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Pressable feedback="highlight" {...props} style={styles.row}>
      {content}
    </Pressable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'icon' | 'disabledReason'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...props }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      trailing={<Switch isOn={value} />}
      onPress={() => onValueChange(!value)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  // The value moves below the label when both do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
