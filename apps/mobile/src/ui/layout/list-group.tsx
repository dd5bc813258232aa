import { radius, spacing } from '@inbox/design-tokens';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ControlProps } from '../controls/pressable';
import { TextButton } from '../controls/text-button';
import { Divider } from '../display/divider';
import type { LabeledAction } from '../feedback/toast';
import { MAX_PINNED_FONT_SCALE, Text } from '../text/text';
import { createThemedStyles } from '../theme/theme';

interface ListGroupProps {
  title?: string;
  /** Shown beside `title`. */
  action?: LabeledAction & Pick<ControlProps, 'disabledReason'>;
  footer?: string;
  children: ReactNode;
}

/** A card that puts a divider between its direct children. */
export function ListGroup({ title, action, footer, children }: ListGroupProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title ? (
        <View style={styles.header}>
          <Text
            role="heading"
            variant="subhead"
            weight={500}
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          {action && (
            <TextButton
              {...action}
              variant="subhead"
              weight={600}
              align="end"
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
              style={styles.action}
            />
          )}
        </View>
      ) : null}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider insetStart={spacing.lg} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer ? (
        <Text variant="subhead" color="textSecondary" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  title: { flex: 1 },
  action: { marginVertical: -spacing.md },
  card: { borderRadius: radius.card, backgroundColor: colors.surface, overflow: 'hidden' },
  footer: { paddingHorizontal: spacing.lg },
}));
