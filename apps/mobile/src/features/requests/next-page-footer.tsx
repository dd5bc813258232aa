import { spacing } from '@inbox/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../ui/controls/text-button';
import { Spinner } from '../../ui/feedback/spinner';
import { Text } from '../../ui/text/text';

export function NextPageFooter({ hasFailed, onRetry }: { hasFailed: boolean; onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['inbox', 'common']);
  if (!hasFailed) {
    return <Spinner style={styles.footer} />;
  }
  return (
    <View style={styles.footer}>
      <Text variant="subhead" color="textSecondary">
        {t('nextPageFailed')}
      </Text>
      <TextButton variant="subhead" weight={600} label={t('common:retry')} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    minHeight: 64,
  },
});
