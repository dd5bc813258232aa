import { radius, spacing } from '@inbox/design-tokens';
import type { RenderedTemplate } from '@inbox/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/text/text';
import { BubblePanel, BubbleSection } from '../bubble/bubble-parts';

interface TemplateContentProps extends Pick<RenderedTemplate, 'footer' | 'buttons'> {
  header: ReactNode;
  body: ReactNode;
}

/** Lays out a template as the customer sees it. */
export function TemplateContent({ header, body, footer, buttons }: TemplateContentProps): ReactNode {
  return (
    <>
      {header ? (
        <BubbleSection>
          <Text variant="headline" align="content">
            {header}
          </Text>
        </BubbleSection>
      ) : null}
      {body}
      {footer ? (
        <BubbleSection>
          <Text variant="subhead" color="textSecondary" align="content">
            {footer}
          </Text>
        </BubbleSection>
      ) : null}
      <ButtonLabels labels={buttons.map((button) => button.text)} />
    </>
  );
}

/** The buttons that the customer received. Staff cannot press them. */
export function ButtonLabels({ labels }: { labels: string[] }): ReactNode {
  if (labels.length === 0) {
    return null;
  }
  return (
    <View style={styles.buttons}>
      {labels.map((label, index) => (
        <BubblePanel key={index} background="background" style={styles.button}>
          <Text variant="subhead" weight={600} color="accentText" align="center">
            {label}
          </Text>
        </BubblePanel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    gap: spacing.xxs,
    minWidth: 180,
    paddingHorizontal: 5,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
  },
  button: { borderRadius: radius.field },
});
