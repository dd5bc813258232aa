import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../../ui/text/text';
import { humanizeIdentifier } from '../../../templates/template-labels';
import { CONTENT_WIDTH } from '../../../media/bubbles/visual-frame';
import { BubblePanel, IconLabel } from '../../bubble/bubble-parts';

export function FormReplyCard({ fields }: { fields: { name: string; value: string }[] }): ReactNode {
  const { t } = useTranslation('conversation');
  return (
    <BubblePanel style={styles.card}>
      <IconLabel icon={ClipboardList} label={t('content.formReply')} />
      {fields.map(({ name, value }, index) => (
        <View key={index}>
          <Text variant="caption" color="textSecondary">
            {humanizeIdentifier(name)}
          </Text>
          <Text>{value}</Text>
        </View>
      ))}
    </BubblePanel>
  );
}

const styles = StyleSheet.create({
  card: { minWidth: CONTENT_WIDTH, gap: 6 },
});
