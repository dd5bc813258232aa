import type { Template } from '@inbox/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/display/chip';
import { humanizeIdentifier } from './template-labels';

export function TemplateChips({ template: { category, language } }: { template: Template }): ReactNode {
  const { t } = useTranslation('templates');
  const baseLanguage = language.replace(/_.*/, '');
  return (
    <View style={styles.chips}>
      <Chip label={t(`categories.${category}`, { defaultValue: humanizeIdentifier(category) })} />
      <Chip label={t(`languages.${baseLanguage}`, { defaultValue: baseLanguage.toUpperCase() })} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: 6 },
});
