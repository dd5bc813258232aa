import { formatPhone, getFirstName, type Contact } from '@inbox/domain';
import { useTranslation } from 'react-i18next';

type NamedContact = Pick<Contact, 'name' | 'phone'>;

/** A contact's `name` is empty until the provider reports it. */
export function useContactName({ name, phone }: NamedContact): string {
  const { t } = useTranslation('conversation');
  if (name !== '') {
    return name;
  }
  return phone === null ? t('unnamedContact') : formatPhone(phone);
}

export function useContactFirstName({ name, phone }: NamedContact): string {
  return useContactName({ name: getFirstName(name), phone });
}
