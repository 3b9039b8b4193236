import type { CallerLocation } from '@watchlamp/contract/callDetail';

/** Six decimals are about a tenth of a meter. */
const COORDINATE_DECIMALS = 6;

export function formatCoordinates({ latitude, longitude }: CallerLocation): string | null {
  if (latitude === null || longitude === null) return null;
  return `${latitude.toFixed(COORDINATE_DECIMALS)}, ${longitude.toFixed(COORDINATE_DECIMALS)}`;
}

/** Takes only the leading number, so that an extension or a dialer code such as *21 is never dialed. */
export function getDialUrl(phone: string): string | null {
  const leadingNumber = /^\+?[\d\s().-]+/.exec(phone.trim())?.[0] ?? '';
  const digits = leadingNumber.replace(/[^\d+]/g, '');
  return /\d{7}/.test(digits) ? `tel:${digits}` : null;
}
