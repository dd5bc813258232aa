import { Box, Paper, Stack } from '@mantine/core';
import { Mail } from 'lucide-react';
import type { ReactElement } from 'react';
import type { ReceivedMail } from '../../src/control/page-routes';
import { EmptyState } from '../empty-state';
import layout from '../layout.module.css';
import { TwoLineLabel } from '../two-line-label';

export function MailView({ mails }: { mails: ReceivedMail[] }): ReactElement {
  const cards = mails.map(({ to, subject, html }, index) => (
    <Paper key={index} p="md" radius="lg" withBorder>
      <TwoLineLabel title={subject} description={`To ${to}`} />
      <Box
        component="iframe"
        title={subject}
        srcDoc={html}
        sandbox=""
        display="block"
        w="100%"
        h={400}
        mt="sm"
        bd={0}
        bdrs="md"
        bg="white"
      />
    </Paper>
  ));

  return (
    <>
      <header className={layout.header}>
        <TwoLineLabel
          size="md"
          title="Mail"
          description="What the server emailed, newest first. None of it leaves this computer."
        />
      </header>
      <section className={layout.content}>
        {cards.length === 0 ? (
          <EmptyState
            icon={Mail}
            title="No mail yet"
            message="Reset a password in the app, or invite someone in the admin console."
          />
        ) : (
          <Stack p={20} gap="sm" maw={760}>
            {cards.reverse()}
          </Stack>
        )}
      </section>
    </>
  );
}
