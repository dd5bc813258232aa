import type { Tag } from '@inbox/domain';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetTagsQuery } from '../../../store/contacts/contacts-api';
import { Circle } from '../../../ui/display/circle';
import { OptionRow } from '../../../ui/sheets/option-row';
import { NoMatchText } from '../../../ui/sheets/sheet-texts';
import { ListQueryFallback } from '../../requests/list-query-fallback';
import { useTagColors } from './tag-colors';

interface TagOptionsProps {
  selectedIds: string[];
  onToggle: (tagId: string) => void;
}

export function TagOptions({ selectedIds, onToggle }: TagOptionsProps): ReactNode {
  const { t } = useTranslation('contacts');
  const tagsQuery = useGetTagsQuery();

  if (!tagsQuery.data) {
    return <ListQueryFallback query={tagsQuery} />;
  }
  if (tagsQuery.data.length === 0) {
    return <NoMatchText>{t('tags.none')}</NoMatchText>;
  }
  return tagsQuery.data.map((tag) => (
    <OptionRow
      key={tag.id}
      selection="multiple"
      label={tag.label}
      leading={<TagBadge tag={tag} />}
      isSelected={selectedIds.includes(tag.id)}
      onPress={() => onToggle(tag.id)}
    />
  ));
}

function TagBadge({ tag }: { tag: Tag }): ReactNode {
  const { background, foreground } = useTagColors(tag);
  return (
    <Circle size={34} backgroundColor={background}>
      <TagIcon size={16} color={foreground} />
    </Circle>
  );
}
