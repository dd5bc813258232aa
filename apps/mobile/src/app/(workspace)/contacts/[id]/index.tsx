import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ContactCard } from '../../../../features/contacts/card/contact-card';
import { ContactLoader } from '../../../../features/contacts/contact-loader';

export default function ContactRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ContactLoader key={id} contactId={id} component={ContactCard} />;
}
