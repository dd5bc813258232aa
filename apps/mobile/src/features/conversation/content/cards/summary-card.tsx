import { size, spacing } from '@inbox/design-tokens';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../../ui/display/icon';
import { isOpenableUrl } from '../../../../ui/links/external-links';
import { useOpenUrl } from '../../../../ui/links/use-open-url';
import { Text } from '../../../../ui/text/text';
import { BubblePanel, IconLabel, type IconLabelProps } from '../../bubble/bubble-parts';

interface SummaryCardProps extends IconLabelProps {
  title?: string | null;
  description?: string | null;
  url?: string | null;
}

export function SummaryCard({ title, description, url = null, ...labelProps }: SummaryCardProps): ReactNode {
  const openUrl = useOpenUrl();
  const canOpen = isOpenableUrl(url);
  return (
    <BubblePanel onPress={canOpen ? () => openUrl(url) : undefined} style={styles.card}>
      <View style={styles.texts}>
        <IconLabel {...labelProps} />
        {title ? (
          <Text variant="subhead" weight={600} numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {description ? (
          <Text variant="subhead" color="textSecondary" numberOfLines={4}>
            {description}
          </Text>
        ) : null}
      </View>
      {canOpen && <Icon icon={ExternalLink} size={16} color="accentText" />}
    </BubblePanel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: size.touchTarget },
  texts: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
});
