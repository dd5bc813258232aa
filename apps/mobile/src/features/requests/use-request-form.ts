import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { toRequestError, type RequestErrorCode } from '../../api/api-error';

interface RequestFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit: (values: Values) => Promise<void>;
}

interface RequestForm<Values extends FieldValues> extends Pick<
  UseFormReturn<Values>,
  'control' | 'getValues' | 'setFocus'
> {
  submit: () => void;
  isSubmitting: boolean;
  errorCode: RequestErrorCode | null;
  /** The translation of `errorCode`. */
  errorMessage: string | null;
}

/** A form that sends its valid values with `onSubmit`, and keeps them when that request fails. */
export function useRequestForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: RequestFormOptions<Values>): RequestForm<Values> {
  const { t } = useTranslation('errors');
  const [errorCode, setErrorCode] = useState<RequestErrorCode | null>(null);
  const { control, getValues, setFocus, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { isSubmitting } = formState;

  function submitForm(): void {
    if (isSubmitting) {
      return;
    }
    setErrorCode(null);
    handleSubmit(onSubmit)().catch((error: unknown) => setErrorCode(toRequestError(error).code));
  }

  return {
    control,
    getValues,
    setFocus,
    submit: submitForm,
    isSubmitting,
    errorCode,
    errorMessage: errorCode && t(`request.${errorCode}`),
  };
}
