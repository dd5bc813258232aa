import { Button, Stack } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { UseMutationResult } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { focusFirstInvalidField } from '../forms/form-validation';
import { ErrorNotice } from '../notice';
import { Dialog, DialogActions } from './dialog';

interface FormDialogProps<Values, Result> extends PropsWithChildren {
  title: string;
  submitLabel?: string;
  form: Pick<UseFormReturnType<Values>, 'onSubmit' | 'isDirty'>;
  mutation: UseMutationResult<Result, Error, Values>;
  onClose: () => void;
}

/** Closes when `mutation` succeeds. Once the form has changes, only its buttons close it. */
export function FormDialog<Values, Result>({
  title,
  submitLabel,
  form,
  mutation,
  onClose,
  children,
}: FormDialogProps<Values, Result>): ReactElement {
  const { t } = useTranslation();
  const isDismissible = !form.isDirty();
  const handleSubmit = form.onSubmit(
    (values) => mutation.mutate(values, { onSuccess: onClose }),
    focusFirstInvalidField,
  );

  return (
    <Dialog title={title} onClose={onClose} closeOnClickOutside={isDismissible} closeOnEscape={isDismissible}>
      <form noValidate onSubmit={handleSubmit}>
        <Stack>
          {children}
          <ErrorNotice error={mutation.error} />
          <DialogActions onCancel={onClose}>
            <Button type="submit" loading={mutation.isPending}>
              {submitLabel ?? t('common.save')}
            </Button>
          </DialogActions>
        </Stack>
      </form>
    </Dialog>
  );
}
