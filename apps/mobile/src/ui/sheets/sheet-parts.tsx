import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { radius, size, spacing } from '@inbox/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BackButton } from '../layout/headers';
import { Text } from '../text/text';
import { createThemedStyles } from '../theme/theme';

export const SHEET_PADDING = spacing.xl;

export function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('close')}
      accessibilityHint={t('closeSheetHint')}
      style={[style, styles.backdrop]}
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHandle(): ReactNode {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

export interface SheetHeaderProps {
  title?: string;
  /** Shows a back button, for a sheet with several steps. Android's Back calls it too. */
  onBack?: () => void;
  headerAccessory?: ReactNode;
}

export function SheetHeader({ title, onBack, headerAccessory }: SheetHeaderProps): ReactNode {
  const styles = useStyles();
  if (title === undefined) {
    return null;
  }
  return (
    <View style={styles.header}>
      {onBack && <BackButton onPress={onBack} style={styles.backButton} />}
      <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {headerAccessory}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.textTertiary,
    opacity: 0.35,
  },
  // At a large font size, the accessory moves below the title.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: size.touchTarget,
    marginBottom: spacing.xs,
  },
  backButton: { marginStart: -spacing.md, marginEnd: -spacing.sm },
  title: { flexGrow: 1, flexBasis: '35%' },
}));
