import { spacing } from '@inbox/design-tokens';
import { formatPhone, isolateText, type Contact, type Tag } from '@inbox/domain';
import Ban from 'lucide-react-native/icons/ban';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Pressable } from '../../../ui/controls/pressable';
import { Avatar } from '../../../ui/display/avatar';
import { Chip } from '../../../ui/display/chip';
import { MAX_COMPACT_FONT_SCALE, MAX_PINNED_FONT_SCALE, Text } from '../../../ui/text/text';
import { useHasLargeText } from '../../../ui/text/use-has-large-text';
import { HighlightedText } from '../../search/highlighted-text';
import { useContactName } from '../contact-name';
import { TagChip } from '../tags/tag-chip';

export const CONTACT_AVATAR_SIZE = 42;

interface ContactRowProps {
  contact: Contact;
  /** The workspace's tags. Without them the row shows none. */
  tags?: Tag[];
  /** Highlighted in the name. */
  search?: string;
  onSelect: (contactId: string) => void;
  style?: StyleProp<ViewStyle>;
}

export const ContactRow = memo(function ContactRow({
  contact,
  tags = [],
  search = '',
  onSelect,
  style,
}: ContactRowProps) {
  const { t } = useTranslation('contacts');
  const name = useContactName(contact);
  const address = useContactAddress(contact);
  const isStacked = useHasLargeText();

  return (
    <Pressable feedback="highlight" onPress={() => onSelect(contact.id)} style={[styles.row, style]}>
      <View aria-hidden>
        <Avatar id={contact.id} name={contact.name} size={CONTACT_AVATAR_SIZE} />
      </View>
      <View style={isStacked ? styles.stackedDetails : styles.details}>
        <View style={styles.texts}>
          <HighlightedText text={name} search={search} weight={500} numberOfLines={isStacked ? 2 : 1} />
          {address !== undefined && (
            <Text
              variant="subhead"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            >
              {isolateText(address)}
            </Text>
          )}
        </View>
        <View style={[styles.chips, !isStacked && styles.trailingChips]}>
          {contact.blocked ? (
            <Chip tone="danger" icon={Ban} label={t('blocked')} />
          ) : (
            <TagSummary tags={tags.filter(({ id }) => contact.tagIds.includes(id))} />
          )}
        </View>
      </View>
    </Pressable>
  );
});

/** Returns the most specific address. A contact without a name already shows its phone number as the name. */
function useContactAddress({ name, phone, email, channels }: Contact): string | undefined {
  const { t } = useTranslation();
  const [channel] = channels;
  if (phone !== null && name !== '') {
    return formatPhone(phone);
  }
  if (channel?.username) {
    return `@${channel.username}`;
  }
  return email ?? (channel && t(`channelTypes.${channel.channelType}`));
}

function TagSummary({ tags: [firstTag, ...otherTags] }: { tags: Tag[] }): ReactNode {
  return (
    <>
      {firstTag && <TagChip tag={firstTag} />}
      {otherTags.length > 0 && (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {isolateText(`+${otherTags.length}`)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  details: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  stackedDetails: { flex: 1 },
  texts: { flexShrink: 1 },
  chips: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  trailingChips: { maxWidth: '34%' },
});
