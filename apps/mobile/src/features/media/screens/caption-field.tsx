import { radius, spacing } from '@inbox/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextInput } from '../../../ui/forms/text-input';
import { Text } from '../../../ui/text/text';
import { createThemedStyles } from '../../../ui/theme/theme';
import { isSentAsCaption } from '../composer/send-attachment';
import type { MessageTarget } from '../media-context';
import { isCaptionTooLong } from './use-attachment-drafts';

interface CaptionFieldProps {
  target: MessageTarget;
  value: string;
  onChangeText: (caption: string) => void;
}

export function CaptionField({ target, value, onChangeText }: CaptionFieldProps): ReactNode {
  const { t } = useTranslation(['media', 'errors']);
  const styles = useStyles();
  const caption = value.trim();
  const isTooLong = isCaptionTooLong(target, caption);
  const isSeparateMessage = caption !== '' && !isSentAsCaption(target.conversation.channelType, caption);

  return (
    <View style={styles.field}>
      <TextInput
        multiline
        aria-label={t('preview.caption')}
        placeholder={t('preview.caption')}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {isSeparateMessage && (
        <Text role="alert" variant="caption" color={isTooLong ? 'danger' : 'textSecondary'} style={styles.hint}>
          {isTooLong ? t('errors:request.text_too_long') : t('preview.separateCaption')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingTop: 13,
    paddingBottom: 13,
    borderRadius: radius.sheet,
    backgroundColor: colors.surfaceMuted,
  },
  hint: { paddingHorizontal: spacing.lg },
}));
