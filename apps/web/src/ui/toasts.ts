import { notifications } from '@mantine/notifications';
import { describeError } from '../i18n/describe-error';

const FAILURE_TOAST_DURATION_MS = 8000;

export function showSuccessToast(message: string): void {
  notifications.show({ message, color: 'var(--success)', withCloseButton: false });
}

export function showFailureToast(message: string): void {
  notifications.show({ message, color: 'var(--danger)', withCloseButton: false, autoClose: FAILURE_TOAST_DURATION_MS });
}

export function showErrorToast(error: Error): void {
  showFailureToast(describeError(error));
}
