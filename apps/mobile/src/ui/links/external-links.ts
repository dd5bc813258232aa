import { convertToWesternDigits } from '@inbox/domain';

const OPENABLE_URL_PATTERN = /^(https?:\/\/|tel:|mailto:)\S+$/i;

/** Customers control these URLs. Any other scheme could start an action in this app or in another one. */
export function isOpenableUrl(url: string | null): url is string {
  return url !== null && OPENABLE_URL_PATTERN.test(url);
}

/** A universal link: it opens the Google Maps app where that is installed, and the browser elsewhere. */
export function createMapUrl({ latitude, longitude }: { latitude: number; longitude: number }): string {
  return `https://www.google.com/maps/search/?api=1&query=${latitude},${longitude}`;
}

export function createPhoneUrl(phone: string): string {
  return `tel:${convertToWesternDigits(phone).replace(/[^\d+]/g, '')}`;
}

/** Encoding keeps an address such as `a@example.com?bcc=b@example.com` from adding mail headers. */
export function createEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
