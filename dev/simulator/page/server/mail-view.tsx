import { Box } from '@mantine/core';
import { Mail } from 'lucide-react';
import type { ReactElement } from 'react';
import type { ReceivedMail } from '../../src/control/page-routes';
import { EmptyState } from '../empty-state';
import { TwoLineLabel } from '../two-line-label';
import { CardListView } from './card-list-view';

export function MailView({ mails }: { mails: ReceivedMail[] }): ReactElement {
  return (
    <CardListView
      title="Mail"
      description="What the server emailed, newest first. None of it leaves this computer."
      emptyState={
        <EmptyState
          icon={Mail}
          title="No mail yet"
          message="Reset a password in the app, or invite someone in the admin console."
        />
      }
      items={mails}
      renderItem={({ to, subject, html }) => (
        <>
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
        </>
      )}
    />
  );
}
