import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ContactLoader } from '../../../../features/contacts/contact-loader';
import { ContactEditor } from '../../../../features/contacts/editor/contact-editor';

export default function EditContactRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ContactLoader key={id} contactId={id} component={ContactEditor} />;
}
