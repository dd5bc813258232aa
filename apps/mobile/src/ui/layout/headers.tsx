import { size, spacing } from '@inbox/design-tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../controls/icon-button';
import type { ControlProps } from '../controls/pressable';
import { TextButton } from '../controls/text-button';
import { MAX_COMPACT_FONT_SCALE, Text } from '../text/text';
import { navigateBack } from './navigate-back';

export function BackButton(props: ControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={ChevronLeft}
      iconSize={28}
      color="accentText"
      label={t('back')}
      onPress={navigateBack}
      {...props}
    />
  );
}

/** Limits the font size, because the title leaves about a quarter of the header's width to each side. */
export function HeaderTextButton(props: ComponentProps<typeof TextButton>): ReactNode {
  return <TextButton {...props} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.textButton} />;
}

/** The header of a tab. */
export function LargeHeader({ title, trailing }: { title: string; trailing?: ReactNode }): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <View style={styles.largeTrailing}>{trailing}</View>
    </View>
  );
}

interface NavigationHeaderProps {
  title?: string;
  subtitle?: string;
  /** Defaults to a back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function NavigationHeader({ title, subtitle, leading, trailing }: NavigationHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{leading ?? <BackButton style={styles.backButton} />}</View>
      {title ? <NavigationTitle title={title} subtitle={subtitle} /> : null}
      <View style={[styles.side, styles.trailingSide]}>{trailing}</View>
    </View>
  );
}

function NavigationTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  return (
    <View style={styles.title}>
      <Text
        role="heading"
        variant="headline"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text
          variant="caption"
          weight={400}
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 52, paddingHorizontal: spacing.lg },
  largeTrailing: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', minWidth: size.touchTarget },
  trailingSide: { justifyContent: 'flex-end' },
  title: { maxWidth: '60%' },
  // Extends the touch target outwards, so that a short label stays aligned with the screen's margin.
  textButton: { paddingHorizontal: spacing.md, marginHorizontal: -spacing.md },
  backButton: { marginStart: -14 },
});
