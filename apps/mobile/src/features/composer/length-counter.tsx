import { spacing } from '@inbox/design-tokens';
import { channelCapabilities, MAX_MESSAGE_LENGTH, measureTextLength, type ChannelType } from '@inbox/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PINNED_FONT_SCALE, Text } from '../../ui/text/text';
import type { ComposerMode } from './composer-mode';

const MIN_VISIBLE_RATIO = 0.9;

interface TextLength {
  length: number;
  maxLength: number;
}

export function measureComposerText(body: string, mode: ComposerMode, channelType: ChannelType): TextLength {
  if (mode.type === 'note') {
    return { length: body.length, maxLength: MAX_MESSAGE_LENGTH };
  }
  return { length: measureTextLength(channelType, body), maxLength: channelCapabilities[channelType].maxTextLength };
}

/** Renders nothing until `length` is close to `maxLength`. */
export function LengthCounter({ length, maxLength }: TextLength): ReactNode {
  const { t } = useTranslation('composer');
  if (length < maxLength * MIN_VISIBLE_RATIO) {
    return null;
  }

  const isTooLong = length > maxLength;
  return (
    <View style={styles.row}>
      {isTooLong && (
        <Text
          role="alert"
          variant="caption"
          color="danger"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.message}
        >
          {t('tooLong')}
        </Text>
      )}
      <Text
        variant="caption"
        weight={600}
        color={isTooLong ? 'danger' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      >
        {`${length}/${maxLength}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  message: { flex: 1 },
});
