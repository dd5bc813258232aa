import { radius, spacing } from '@inbox/design-tokens';
import { isolateText, renderTemplate, TEMPLATE_VARIABLE_PATTERN, type Template } from '@inbox/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, TextSpan } from '../../ui/text/text';
import { createThemedStyles } from '../../ui/theme/theme';
import { BubbleSection } from '../conversation/bubble/bubble-parts';
import { TemplateContent } from '../conversation/content/template-content';

interface TemplatePreviewProps {
  template: Template;
  values: string[];
  /** Shown in place of the values that are still empty. */
  labels: string[];
}

export function TemplatePreview({ template, values, labels }: TemplatePreviewProps): ReactNode {
  const { t } = useTranslation('templates');
  const styles = useStyles();
  // Replaces each placeholder with one that holds the index of its value.
  const indexedTemplate = renderTemplate(
    template,
    labels.map((_label, valueIndex) => `{{${valueIndex}}}`),
  );

  function renderVariable(valueIndex: number, key: number): ReactNode {
    const value = values[valueIndex];
    return value ? (
      <TextSpan key={key} color="accentText" weight={600}>
        {isolateText(value)}
      </TextSpan>
    ) : (
      <TextSpan key={key} color="warning" style={styles.emptyValue}>
        {isolateText(`\u00A0${labels[valueIndex] ?? ''}\u00A0`)}
      </TextSpan>
    );
  }

  // Splitting on a pattern with one capture group puts the captures at the odd indexes.
  function renderText(text: string): ReactNode {
    const parts = text.split(TEMPLATE_VARIABLE_PATTERN);
    return parts.map((part, index) => (index % 2 === 1 ? renderVariable(Number(part), index) : part));
  }

  const body = (
    <BubbleSection>
      <Text align="content" content={indexedTemplate.body}>
        {renderText(indexedTemplate.body)}
      </Text>
    </BubbleSection>
  );
  return (
    <View style={styles.backdrop}>
      <View style={styles.bubble}>
        <TemplateContent
          {...indexedTemplate}
          header={indexedTemplate.header && renderText(indexedTemplate.header)}
          body={body}
        />
        <BubbleSection>
          <Text variant="caption" weight={400} color="textSecondary" align="end">
            {t('preview')}
          </Text>
        </BubbleSection>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { padding: 14, borderRadius: radius.card, backgroundColor: colors.backgroundGrouped },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '92%',
    padding: 3,
    paddingBottom: spacing.sm,
    borderRadius: radius.bubble,
    borderBottomEndRadius: radius.bubbleTail,
    backgroundColor: colors.bubbleOutbound,
  },
  emptyValue: { borderRadius: spacing.xs, backgroundColor: colors.warningSoft },
}));
