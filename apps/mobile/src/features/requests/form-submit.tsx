import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { ErrorBanner } from '../../ui/feedback/banner';
import type { LabeledAction } from '../../ui/feedback/toast';

interface FormSubmitProps {
  form: { submit: () => void; isSubmitting: boolean; errorMessage: string | null };
  label: string;
  errorAction?: LabeledAction;
}

/** The end of a form from `useRequestForm`: the failure of its last request, and its submit button. */
export function FormSubmit({ form, label, errorAction }: FormSubmitProps): ReactNode {
  return (
    <>
      <ErrorBanner message={form.errorMessage} action={errorAction} />
      <Button label={label} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
