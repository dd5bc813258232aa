import { Button, Group, Stack, Text, Title } from '@mantine/core';
import { Languages } from 'lucide-react';
import type { PropsWithChildren, ReactElement } from 'react';
import { useLanguageSwitch } from '../i18n/language-preference';
import logoUrl from './logo.svg';

interface StandalonePageProps extends PropsWithChildren {
  title: string;
  description?: string;
}

/** A narrow, centered page without navigation. */
export function StandalonePage({ title, description, children }: StandalonePageProps): ReactElement {
  const { otherLanguageName, switchLanguage } = useLanguageSwitch();
  return (
    <>
      <title>{title}</title>
      <Group component="header" justify="end" p="sm">
        <Button variant="subtle" color="gray" leftSection={<Languages size={18} />} onClick={switchLanguage}>
          {otherLanguageName}
        </Button>
      </Group>
      <Stack component="main" maw={460} mx="auto" px="md" pt="5vh" pb="xl">
        <Stack align="center" ta="center" gap={6} mb="xs">
          <img src={logoUrl} width={56} height={56} alt="" />
          <Title mt="sm">{title}</Title>
          {description && (
            <Text c="dimmed" textWrap="balance">
              {description}
            </Text>
          )}
        </Stack>
        {children}
      </Stack>
    </>
  );
}
