import { spacing } from '@inbox/design-tokens';
import { formatPhone, isolateText, type Channel } from '@inbox/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetChannelsQuery } from '../../../store/server-api';
import { toggleValue } from '../../../ui/controls/toggle-value';
import { ChannelIcon } from '../../../ui/display/channel-icon';
import { OptionRow } from '../../../ui/sheets/option-row';
import { NoMatchText } from '../../../ui/sheets/sheet-texts';
import { ListQueryFallback } from '../../requests/list-query-fallback';
import { MenuFilter, OPTION_ICON_SIZE } from './menu-filter';
import { useInboxFilters } from './use-inbox-filters';

/** Distinguishes channels of one type, as in "Sales · +966 55 010 0100". */
function describeChannel({ name, address, type }: Channel, typeLabel: string): string {
  const formattedAddress = address !== null && type === 'whatsapp' ? formatPhone(address) : address;
  const details = new Set([name, formattedAddress ?? name]);
  details.delete(typeLabel);
  return [...details].map(isolateText).join(' · ');
}

export function ChannelFilter(): ReactNode {
  const { t } = useTranslation(['inbox', 'common']);
  const { filters, updateFilters } = useInboxFilters();
  const channelsQuery = useGetChannelsQuery();
  const channels = channelsQuery.data;
  const selectedIds = filters.channelId ?? [];
  const selectedTypes = selectedIds.map((channelId) => channels?.find(({ id }) => id === channelId)?.type);
  const onlyType = selectedTypes.length === 1 ? selectedTypes[0] : undefined;

  function renderOptions(): ReactNode {
    if (!channels) {
      return <ListQueryFallback query={channelsQuery} />;
    }
    if (channels.length === 0) {
      return <NoMatchText>{t('filters.noChannels')}</NoMatchText>;
    }
    return channels.map((channel) => {
      const typeLabel = t(`common:channelTypes.${channel.type}`);
      return (
        <OptionRow
          key={channel.id}
          selection="multiple"
          label={typeLabel}
          description={describeChannel(channel, typeLabel)}
          leading={<ChannelIcon type={channel.type} shape="square" size={OPTION_ICON_SIZE} />}
          isSelected={selectedIds.includes(channel.id)}
          onPress={() => updateFilters({ channelId: toggleValue(selectedIds, channel.id) })}
        />
      );
    });
  }

  return (
    <MenuFilter
      title={t('filters.channel')}
      selection="multiple"
      selectedLabels={selectedTypes.map((type) => (type ? t(`common:channelTypes.${type}`) : t('filters.channel')))}
      leading={
        onlyType && (
          <View style={styles.glyph}>
            <ChannelIcon type={onlyType} shape="glyph" size={15} />
          </View>
        )
      }
      onClear={() => updateFilters({ channelId: [] })}
      renderOptions={renderOptions}
    />
  );
}

const styles = StyleSheet.create({
  glyph: { marginStart: spacing.xs },
});
