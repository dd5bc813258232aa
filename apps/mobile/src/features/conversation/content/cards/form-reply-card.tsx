import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../../ui/text/text';
import { humanizeIdentifier } from '../../../templates/template-labels';
import { BubbleCard, IconLabel } from '../../bubble/bubble-parts';

export function FormReplyCard({ fields }: { fields: { name: string; value: string }[] }): ReactNode {
  const { t } = useTranslation('conversation');
  return (
    <BubbleCard>
      <IconLabel icon={ClipboardList} label={t('content.formReply')} />
      {fields.map(({ name, value }, index) => (
        <View key={index}>
          <Text variant="caption" color="textSecondary">
            {humanizeIdentifier(name)}
          </Text>
          <Text>{value}</Text>
        </View>
      ))}
    </BubbleCard>
  );
}
