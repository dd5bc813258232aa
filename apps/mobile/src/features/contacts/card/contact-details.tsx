import { formatPhone, isolateText, type Contact, type CustomField, type CustomValue } from '@inbox/domain';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../i18n/date-formats';
import { useLanguage } from '../../../i18n/i18n';
import { useGetCustomFieldsQuery } from '../../../store/contacts/contacts-api';
import { ChannelIcon } from '../../../ui/display/channel-icon';
import { ListGroup } from '../../../ui/layout/list-group';
import { useCopyText } from '../../../ui/use-copy-text';
import { FieldRow, FieldValue } from '../field-row';
import { SectionFallback } from '../section-fallback';

export function ContactAddresses({ contact: { phone, email, channels } }: { contact: Contact }): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const channelTypes = [...new Set(channels.map(({ channelType }) => channelType))];

  if (phone === null && email === null && channels.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {phone !== null && <CopyableRow label={t('fields.phone')} value={phone} displayValue={formatPhone(phone)} />}
      {email !== null && <CopyableRow label={t('fields.email')} value={email} />}
      {channels.map(
        ({ channelId, channelType, username }) =>
          username !== null && (
            <CopyableRow
              key={channelId + username}
              label={t(`common:channelTypes.${channelType}`)}
              value={`@${username}`}
            />
          ),
      )}
      {channelTypes.length > 0 && (
        <FieldRow label={t('fields.channels')}>
          {channelTypes.map((channelType) => (
            <ChannelIcon key={channelType} type={channelType} shape="square" size={28} />
          ))}
        </FieldRow>
      )}
    </ListGroup>
  );
}

interface CopyableRowProps {
  label: string;
  value: string;
  displayValue?: string;
}

function CopyableRow({ label, value, displayValue = value }: CopyableRowProps): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <FieldRow label={label} accessibilityHint={t('copy')} onPress={() => copyText(value)}>
      <FieldValue>{isolateText(displayValue)}</FieldValue>
    </FieldRow>
  );
}

export function ContactCustomValues({ contact: { customValues } }: { contact: Contact }): ReactNode {
  const { t } = useTranslation('contacts');
  const language = useLanguage();
  const fieldsQuery = useGetCustomFieldsQuery();

  function formatValue({ type }: CustomField, value: CustomValue): string {
    if (typeof value === 'boolean') {
      return t(value ? 'card.yes' : 'card.no');
    }
    return type === 'date' ? formatDate(parseISO(String(value)), language) : String(value);
  }

  const rows = fieldsQuery.data?.flatMap((field) => {
    const value = customValues[field.id];
    return value === undefined ? [] : { field, text: formatValue(field, value) };
  });
  if (Object.keys(customValues).length === 0 || rows?.length === 0) {
    return null;
  }
  return (
    <ListGroup title={t('fields.details')}>
      {!rows && <SectionFallback query={fieldsQuery} />}
      {rows?.map(({ field, text }) => (
        <FieldRow key={field.id} label={field.label}>
          <FieldValue selectable>{text}</FieldValue>
        </FieldRow>
      ))}
    </ListGroup>
  );
}
