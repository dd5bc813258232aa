import { size, spacing } from '@inbox/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../ui/text/text';
import { createThemedStyles } from '../../../ui/theme/theme';
import { CONTENT_WIDTH } from './visual-frame';

interface FileRowProps {
  icon: ReactNode;
  title: string;
  description: string;
  isOutbound: boolean;
  footer?: ReactNode;
}

export function FileRow({ icon, title, description, isOutbound, footer }: FileRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.content}>
      <View style={styles.row}>
        <View style={[styles.iconTile, isOutbound && styles.outboundIconTile]}>{icon}</View>
        <View style={styles.texts}>
          <Text variant="subhead" weight={600} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" weight={400} color="textSecondary">
            {description}
          </Text>
        </View>
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { width: CONTENT_WIDTH, maxWidth: '100%', paddingHorizontal: spacing.sm, paddingTop: 6, paddingBottom: 3 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  iconTile: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.backgroundGrouped,
  },
  outboundIconTile: { backgroundColor: colors.surface },
  texts: { flex: 1 },
  footer: { alignItems: 'flex-end' },
}));
