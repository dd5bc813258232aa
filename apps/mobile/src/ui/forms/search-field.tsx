import { radius, size, spacing } from '@inbox/design-tokens';
import { MAX_NAME_LENGTH } from '@inbox/domain';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '../controls/icon-button';
import { Icon } from '../display/icon';
import { MAX_PINNED_FONT_SCALE } from '../text/text';
import { createThemedStyles } from '../theme/theme';
import { TextInput, type TextInputProps } from './text-input';

const MIN_WIDTH_FOR_FULL_PLACEHOLDER = 340;

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (value: string) => void;
  /** Replaced with "Search" in a narrow window or at a large font size. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ placeholder, style, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_FULL_PLACEHOLDER;
  return (
    <View style={[styles.field, style]}>
      <Icon icon={Search} size={19} color="textTertiary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={isNarrow ? t('search') : placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_NAME_LENGTH}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        {...props}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon={CircleX}
          iconSize={18}
          color="textTertiary"
          label={t('clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceMuted,
  },
  input: { flex: 1, minHeight: size.touchTarget, paddingHorizontal: spacing.sm, paddingVertical: 6 },
}));
