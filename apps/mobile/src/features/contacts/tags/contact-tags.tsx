import { spacing } from '@inbox/design-tokens';
import type { Contact } from '@inbox/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetTagsQuery, useUpdateContactMutation } from '../../../store/contacts/contacts-api';
import { Button } from '../../../ui/controls/button';
import { Pressable } from '../../../ui/controls/pressable';
import { toggleValue } from '../../../ui/controls/toggle-value';
import { Chip } from '../../../ui/display/chip';
import { Sheet } from '../../../ui/sheets/sheet';
import { useErrorToast } from '../../requests/use-error-toast';
import { useOfflineReason } from '../../requests/use-offline-reason';
import { TagChip } from './tag-chip';
import { TagOptions } from './tag-options';

export function ContactTags({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const { data: tags = [] } = useGetTagsQuery();
  const offlineReason = useOfflineReason();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const contactTags = tags.filter(({ id }) => contact.tagIds.includes(id));

  return (
    <>
      <View style={styles.chips}>
        {contactTags.map((tag) => (
          <TagChip key={tag.id} tag={tag} />
        ))}
        <Pressable disabledReason={offlineReason} onPress={() => setIsSheetOpen(true)} style={styles.addButton}>
          <Chip tone="accent" icon={Plus} label={t('tags.add')} />
        </Pressable>
      </View>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('fields.tags')}>
        <TagEditor contact={contact} />
        <Button label={t('common:done')} onPress={() => setIsSheetOpen(false)} style={styles.doneButton} />
      </Sheet>
    </>
  );
}

/** A toggle shows at once, and is reverted when its request fails. */
function TagEditor({ contact }: { contact: Contact }): ReactNode {
  const [updateContact] = useUpdateContactMutation();
  const showErrorToast = useErrorToast();
  const [selectedIds, setSelectedIds] = useState(contact.tagIds);

  async function toggleTag(tagId: string): Promise<void> {
    const changes = selectedIds.includes(tagId) ? { removeTagIds: [tagId] } : { addTagIds: [tagId] };
    setSelectedIds((tagIds) => toggleValue(tagIds, tagId));
    const { error } = await updateContact({ contactId: contact.id, changes });
    if (error) {
      setSelectedIds((tagIds) => toggleValue(tagIds, tagId));
      showErrorToast(error);
    }
  }

  return <TagOptions selectedIds={selectedIds} onToggle={(tagId) => void toggleTag(tagId)} />;
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  // The negative margin keeps the touch target from increasing the line height.
  addButton: { paddingVertical: spacing.md, marginVertical: -spacing.md },
  doneButton: { marginTop: spacing.lg },
});
