import { spacing } from '@inbox/design-tokens';
import type { Tag } from '@inbox/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetTagsQuery } from '../../../store/contacts/contacts-api';
import { FilterChip } from '../../../ui/controls/filter-chip';
import { toggleValue } from '../../../ui/controls/toggle-value';
import { SectionFallback } from '../section-fallback';
import type { ContactFormControl } from './contact-form';
import { FormSection } from './form-section';

export function TagsField({ control }: { control: ContactFormControl }): ReactNode {
  const { t } = useTranslation('contacts');
  const tagsQuery = useGetTagsQuery();
  const { field } = useController({ control, name: 'tagIds' });
  const tags = tagsQuery.data;

  function renderTag({ id, label }: Tag): ReactNode {
    const isSelected = field.value.includes(id);
    return (
      <FilterChip
        key={id}
        role="checkbox"
        aria-checked={isSelected}
        aria-selected={undefined}
        label={label}
        icon={isSelected ? Check : undefined}
        isSelected={isSelected}
        onPress={() => field.onChange(toggleValue(field.value, id))}
      />
    );
  }

  if (tags?.length === 0) {
    return null;
  }
  return (
    <FormSection label={t('fields.tags')}>
      {tags ? <View style={styles.chips}>{tags.map(renderTag)}</View> : <SectionFallback query={tagsQuery} />}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -spacing.xs },
});
