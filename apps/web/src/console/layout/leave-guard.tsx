import { Button, Stack, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlocker } from 'react-router';
import { Dialog, DialogActions } from '../../ui/dialogs/dialog';

/** While mounted, asks before the user leaves the page. `message` says what would be lost. */
export function LeaveGuard({ message }: { message: string }): ReactElement | null {
  const { t } = useTranslation();
  const blocker = useBlocker(true);
  useWindowEvent('beforeunload', (event) => event.preventDefault());

  if (blocker.state !== 'blocked') {
    return null;
  }
  return (
    <Dialog title={t('navigation.leaveTitle')} size={440} onClose={() => blocker.reset()}>
      <Stack>
        <Text c="dimmed">{message}</Text>
        <DialogActions onCancel={() => blocker.reset()}>
          <Button color="red" onClick={() => blocker.proceed()}>
            {t('navigation.leave')}
          </Button>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
