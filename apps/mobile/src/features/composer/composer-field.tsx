import { size, spacing, textStyles } from '@inbox/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../ui/controls/icon-button';
import { TextInput, type TextInputProps } from '../../ui/forms/text-input';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '../../ui/text/text';
import { createThemedStyles } from '../../ui/theme/theme';
import type { ComposerMode } from './composer-mode';

const MAX_VISIBLE_LINE_COUNT = 5;
const LINE_HEIGHT = textStyles.body.lineHeight;
const VERTICAL_PADDING = (size.touchTarget - LINE_HEIGHT) / 2;
const BUTTON_WIDTH = 36;
const BUTTON_HIT_SLOP = (size.touchTarget - BUTTON_WIDTH) / 2;
/** In a narrower window, an enlarged placeholder does not fit on one line beside the buttons. */
const MIN_WIDTH_FOR_ENLARGED_PLACEHOLDER = 360;

interface ComposerFieldProps extends TextInputProps {
  modeType: ComposerMode['type'];
}

/** The input grows with its text and then scrolls. `children` are the buttons at its end. */
export function ComposerField({ modeType, children, ...inputProps }: ComposerFieldProps): ReactNode {
  const { t } = useTranslation('composer');
  const styles = useStyles();
  const placeholder = t(`placeholders.${modeType}`);
  const { width } = useWindowDimensions();
  const maxPlaceholderFontScale = width < MIN_WIDTH_FOR_ENLARGED_PLACEHOLDER ? 1 : MAX_COMPACT_FONT_SCALE;
  const maxFontScale = inputProps.value === '' ? maxPlaceholderFontScale : MAX_FONT_SCALE;
  return (
    <View style={[styles.field, modeType === 'reply' && styles.replyField, modeType === 'note' && styles.noteField]}>
      <TextInput
        multiline
        aria-label={placeholder}
        placeholder={placeholder}
        maxFontSizeMultiplier={maxFontScale}
        {...inputProps}
        style={styles.input}
      />
      {children}
    </View>
  );
}

export function FieldButton(props: { icon: LucideIcon; label: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return <IconButton {...props} iconSize={20} color="textSecondary" hitSlop={BUTTON_HIT_SLOP} style={styles.button} />;
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingStart: 14,
    paddingEnd: 14,
    borderRadius: size.touchTarget / 2,
    backgroundColor: colors.surfaceMuted,
  },
  replyField: { paddingEnd: spacing.xs },
  noteField: { backgroundColor: colors.surface },
  input: {
    flex: 1,
    minHeight: size.touchTarget,
    maxHeight: MAX_VISIBLE_LINE_COUNT * LINE_HEIGHT + 2 * VERTICAL_PADDING,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    lineHeight: LINE_HEIGHT,
  },
  button: { width: BUTTON_WIDTH },
}));
