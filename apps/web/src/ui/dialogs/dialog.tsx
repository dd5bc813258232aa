import { Button, Group, Modal, type ModalProps } from '@mantine/core';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** Open while mounted, so the state of its content resets each time that it opens. */
export function Dialog(props: Omit<ModalProps, 'opened'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal
      opened
      centered
      size={500}
      radius="lg"
      padding="lg"
      xOffset={8}
      closeButtonProps={{ 'aria-label': t('common.close') }}
      {...props}
    />
  );
}

export function DialogActions({ onCancel, children }: PropsWithChildren<{ onCancel: () => void }>): ReactElement {
  const { t } = useTranslation();
  return (
    <Group justify="end" gap="xs" mt="xs">
      <Button variant="default" onClick={onCancel}>
        {t('common.cancel')}
      </Button>
      {children}
    </Group>
  );
}
