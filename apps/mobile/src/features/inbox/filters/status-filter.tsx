import { conversationStatusSchema } from '@inbox/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toggleValue } from '../../../ui/controls/toggle-value';
import { IconCircle } from '../../../ui/display/icon-circle';
import { OptionRow } from '../../../ui/sheets/option-row';
import { STATUS_APPEARANCE } from '../../conversation-actions/status-appearance';
import { MenuFilter, OPTION_ICON_SIZE } from './menu-filter';
import { useInboxFilters } from './use-inbox-filters';

export function StatusFilter(): ReactNode {
  const { t } = useTranslation(['inbox', 'common', 'conversationActions']);
  const { filters, updateFilters } = useInboxFilters();
  const selectedStatuses = filters.status ?? [];

  return (
    <MenuFilter
      title={t('filters.status')}
      selection="multiple"
      selectedLabels={selectedStatuses.map((status) => t(`common:statuses.${status}`))}
      onClear={() => updateFilters({ status: [] })}
      renderOptions={() =>
        conversationStatusSchema.options.map((status) => (
          <OptionRow
            key={status}
            selection="multiple"
            label={t(`common:statuses.${status}`)}
            description={t(`conversationActions:status.descriptions.${status}`)}
            leading={<IconCircle {...STATUS_APPEARANCE[status]} size={OPTION_ICON_SIZE} />}
            isSelected={selectedStatuses.includes(status)}
            onPress={() => updateFilters({ status: toggleValue(selectedStatuses, status) })}
          />
        ))
      }
    />
  );
}
