import { radius, spacing } from '@inbox/design-tokens';
import { isolateText, normalizeSearchText, TEMPLATE_VARIABLE_PATTERN, type Template } from '@inbox/domain';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pressable } from '../../ui/controls/pressable';
import { EmptyState } from '../../ui/feedback/empty-state';
import { SearchField } from '../../ui/forms/search-field';
import { NoMatchText } from '../../ui/sheets/sheet-texts';
import { Text, TextSpan } from '../../ui/text/text';
import { createThemedStyles } from '../../ui/theme/theme';
import { TemplateChips } from './template-chips';
import { getBodyVariableLabel, humanizeIdentifier } from './template-labels';

/** The list is not virtualized, and Meta allows thousands of templates. Search reaches the others. */
const MAX_ROW_COUNT = 100;

interface TemplateListProps {
  templates: Template[];
  onSelect: (template: Template) => void;
}

export function TemplateList({ templates, onSelect }: TemplateListProps): ReactNode {
  const { t } = useTranslation('templates');
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');

  if (templates.length === 0) {
    return <EmptyState icon={LayoutTemplate} title={t('emptyTitle')} message={t('emptyMessage')} />;
  }

  const query = normalizeSearchText(searchText);
  const matches = templates.filter(({ name, body }) =>
    normalizeSearchText(`${name} ${humanizeIdentifier(name)} ${body}`).includes(query),
  );
  return (
    <View style={styles.list}>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('search')} />
      {matches.slice(0, MAX_ROW_COUNT).map((template) => (
        <Pressable key={template.id} feedback="highlight" onPress={() => onSelect(template)} style={styles.card}>
          <View style={styles.titleRow}>
            <Text variant="headline" style={styles.title}>
              {humanizeIdentifier(template.name)}
            </Text>
            <TemplateChips template={template} />
          </View>
          <BodyExcerpt body={template.body} />
        </Pressable>
      ))}
      {matches.length === 0 && <NoMatchText>{t('noMatch')}</NoMatchText>}
      {matches.length > MAX_ROW_COUNT && <NoMatchText>{t('searchForMore')}</NoMatchText>}
    </View>
  );
}

function BodyExcerpt({ body }: { body: string }): ReactNode {
  const { t } = useTranslation('templates');
  const literalText = body.replace(TEMPLATE_VARIABLE_PATTERN, '');
  // The pattern's capture group puts the variable names at the odd indexes.
  const parts = body.split(TEMPLATE_VARIABLE_PATTERN);
  return (
    <Text variant="subhead" color="textSecondary" align="content" content={literalText} numberOfLines={2}>
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <TextSpan key={index} color="accentText" weight={500}>
            {isolateText(getBodyVariableLabel(part, t))}
          </TextSpan>
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: 10 },
  card: {
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  // The chips move below the title when both do not fit on one line.
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
}));
