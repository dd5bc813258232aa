import { spacing } from '@inbox/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable, type ControlProps } from '../controls/pressable';
import { Icon } from '../display/icon';
import { Text } from '../text/text';
import { SHEET_PADDING } from './sheet-parts';

export interface ActionRowProps extends ControlProps {
  label: string;
  description?: string | null;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
}

/** A row of a sheet. Its pressed state extends to the sheet's edges. */
export function ActionRow({
  label,
  description,
  icon,
  leading,
  trailing,
  isDestructive = false,
  style,
  ...props
}: ActionRowProps): ReactNode {
  return (
    <Pressable feedback="highlight" {...props} style={[styles.row, style]}>
      {leading ? <View aria-hidden>{leading}</View> : null}
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'textSecondary'} />}
      <View style={styles.texts}>
        <Text weight={500} color={isDestructive ? 'danger' : 'text'} numberOfLines={2}>
          {label}
        </Text>
        {description ? (
          <Text variant="subhead" color="textSecondary" numberOfLines={3}>
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    marginHorizontal: -SHEET_PADDING,
    paddingHorizontal: SHEET_PADDING,
    paddingVertical: 7,
  },
  texts: { flex: 1 },
});
