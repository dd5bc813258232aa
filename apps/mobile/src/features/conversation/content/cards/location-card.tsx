import { spacing } from '@inbox/design-tokens';
import type { MessageContent } from '@inbox/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { createMapUrl } from '../../../../ui/links/external-links';
import { useOpenUrl } from '../../../../ui/links/use-open-url';
import { Text } from '../../../../ui/text/text';
import { useTheme } from '../../../../ui/theme/theme';
import { BubbleCard, BubbleSection } from '../../bubble/bubble-parts';

const ILLUSTRATION_HEIGHT = 96;

export function LocationCard({ location }: { location: Extract<MessageContent, { type: 'location' }> }): ReactNode {
  const { t } = useTranslation('conversation');
  const openUrl = useOpenUrl();
  const coordinates = `${location.latitude.toFixed(5)}, ${location.longitude.toFixed(5)}`;
  return (
    <BubbleCard onPress={() => openUrl(createMapUrl(location))} style={styles.card}>
      <MapIllustration />
      <BubbleSection>
        <Text variant="headline">{location.name ?? t('kinds.location')}</Text>
        <Text variant="subhead" color="textSecondary">
          {location.address ?? coordinates}
        </Text>
        <Text variant="subhead" weight={600} color="accentText">
          {t('content.openMap')}
        </Text>
      </BubbleSection>
    </BubbleCard>
  );
}

/** A generic drawing, because a real map tile would disclose the customer's location to a tile server. */
function MapIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width="100%" height={ILLUSTRATION_HEIGHT} viewBox="0 0 232 96" preserveAspectRatio="xMidYMid slice">
        <Rect width={232} height={96} fill={colors.border} />
        <Path d="M0 0h62l8 40L0 52zM172 62l60-10v44h-53z" fill={colors.success} opacity={0.2} />
        <Path d="M-4 53 236 12M61-4l21 104M158-4l21 104" stroke={colors.surface} strokeWidth={7} />
        <Path d="M-4 88 236 50M112 34l13 66" stroke={colors.surface} strokeWidth={3} />
        <Circle cx={116} cy={66} r={11} fill={colors.accent} opacity={0.18} />
        <Path d="M116 67c-9-10-14-17-14-24a14 14 0 0 1 28 0c0 7-5 14-14 24z" fill={colors.accent} />
        <Circle cx={116} cy={43} r={5} fill={colors.onAccent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingHorizontal: 0, paddingTop: 0 },
});
