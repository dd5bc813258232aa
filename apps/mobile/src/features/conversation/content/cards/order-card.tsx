import { spacing } from '@inbox/design-tokens';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../../../ui/display/divider';
import type { FontWeight } from '../../../../ui/text/fonts';
import { Text } from '../../../../ui/text/text';
import { BubbleCard, IconLabel } from '../../bubble/bubble-parts';
import { formatTotalPrice, type OrderItem } from './order-prices';

export function OrderCard({ items }: { items: OrderItem[] }): ReactNode {
  const { t } = useTranslation('conversation');
  const totalPrice = formatTotalPrice(items);
  return (
    <BubbleCard>
      <IconLabel icon={ShoppingBag} label={t('kinds.order')} />
      {items.map((item, index) => (
        <PriceRow key={index} label={`${item.quantity} × ${item.productId}`} price={formatTotalPrice([item])} />
      ))}
      {totalPrice !== null && (
        <>
          <Divider />
          <PriceRow label={t('content.orderTotal')} price={totalPrice} weight={600} />
        </>
      )}
    </BubbleCard>
  );
}

function PriceRow({ label, price, weight }: { label: string; price: string | null; weight?: FontWeight }): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="subhead" weight={weight} style={styles.label}>
        {label}
      </Text>
      <Text variant="subhead" weight={weight}>
        {price}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The price moves below the label when both do not fit on one line.
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.md },
  label: { flexGrow: 1, flexShrink: 1 },
});
