import { Button, Stack, Text } from '@mantine/core';
import type { UseMutationResult } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorNotice } from '../notice';
import { Dialog, DialogActions } from './dialog';

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  /** Names the consequence of the action. */
  message: string;
  confirmLabel: string;
  isConfirmDisabled?: boolean;
  mutation: UseMutationResult<unknown, Error, void>;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isConfirmDisabled,
  mutation,
  onClose,
  children,
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog title={title} size={440} onClose={onClose}>
      <Stack>
        <Text c="dimmed">{message}</Text>
        {children}
        <ErrorNotice error={mutation.error} />
        <DialogActions onCancel={onClose}>
          <Button
            color="red"
            disabled={isConfirmDisabled}
            loading={mutation.isPending}
            onClick={() => mutation.mutate(undefined, { onSuccess: onClose })}
          >
            {confirmLabel}
          </Button>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
