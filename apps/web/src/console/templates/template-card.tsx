import type { Template, TemplateHeader } from '@inbox/domain';
import { Box, Center, Divider, Group, Stack } from '@mantine/core';
import { FileText, Image, Video } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { templates } from '../../i18n/en/content';
import { formatLanguageName } from '../../i18n/formats';
import { useLanguage } from '../../i18n/i18n';
import { isKeyOf } from '../../i18n/is-key-of';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { PreviewBubble } from '../../ui/preview-bubble';
import { RowTitle } from '../../ui/table/row-title';
import { VariableText } from '../../ui/variable-text';

const tonesByStatus = {
  approved: 'success',
  pending: 'warning',
  paused: 'warning',
  rejected: 'danger',
  unsupported: 'neutral',
  unavailable: 'neutral',
} as const;

const iconsByHeaderFormat = { image: Image, video: Video, document: FileText };

export function TemplateCard({ template }: { template: Template }): ReactElement {
  const { t } = useTranslation();
  const { name, language, header, body, footer, buttons } = template;
  const languageName = formatLanguageName(language, useLanguage());
  const status = isKeyOf(tonesByStatus, template.status) ? template.status : 'unavailable';
  const category = isKeyOf(templates.categories, template.category) ? template.category : 'other';

  return (
    <Card p="md">
      <Stack component="article" aria-label={name} h="100%" gap="sm">
        <Group wrap="nowrap" align="start" gap="xs">
          <RowTitle title={name} subtitle={`${t(`templates.categories.${category}`)} · ${languageName}`} />
          <Chip tone={tonesByStatus[status]} label={t(`templates.statuses.${status}`)} />
        </Group>
        <Stack flex={1} bg="var(--backgroundGrouped)" bdrs="md" p="sm">
          <PreviewBubble>
            {header && <HeaderPreview header={header} />}
            <VariableText text={body} />
            {footer && (
              <Box c="dimmed" fz="xs">
                <VariableText text={footer} />
              </Box>
            )}
            {buttons.map(({ text }) => (
              <Box key={text} c="var(--accentText)" fw={500} ta="center" dir="auto">
                <Divider mt={2} mb={6} />
                {text}
              </Box>
            ))}
          </PreviewBubble>
        </Stack>
      </Stack>
    </Card>
  );
}

function HeaderPreview({ header }: { header: TemplateHeader }): ReactElement {
  const { t } = useTranslation();
  if (header.format === 'text') {
    return (
      <Box fw={600}>
        <VariableText text={header.text} />
      </Box>
    );
  }
  const Icon = iconsByHeaderFormat[header.format];
  return (
    <Center h={64} mt={4} bdrs="md" bg="var(--surfaceMuted)" c="dimmed">
      <Icon role="img" aria-label={t(`templates.headerFormats.${header.format}`)} />
    </Center>
  );
}
