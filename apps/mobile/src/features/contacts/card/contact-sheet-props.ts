import type { Contact } from '@inbox/domain';
import type { SheetVisibilityProps } from '../../../ui/sheets/sheet';

export interface ContactSheetProps extends SheetVisibilityProps {
  contact: Contact;
}
