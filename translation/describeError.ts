import type { TFunction } from 'i18next';

import { AppError, type ErrorDetails } from '@/domain/api/errors';
import {
  DELIVERY_RADIUS_KM,
  MAX_CATALOGUE_ITEMS,
  MAX_ORDER_LINES,
  MAX_WAITING_ORDERS,
} from '@/domain/limits';

import { formatDateTime } from './dates';
import { formatDistance } from './formatters';
import { en as validationMessages } from './resources/validation';

const LIMITS = {
  maxLines: MAX_ORDER_LINES,
  maxOrders: MAX_WAITING_ORDERS,
  maxItems: MAX_CATALOGUE_ITEMS,
};

export function describeErrorDetails(t: TFunction, details: ErrorDetails): string {
  switch (details.code) {
    case 'wrong_code':
      return t('errors.codes.wrong_code', { count: details.remainingAttempts });
    case 'resend_too_soon':
      return t('auth.resendIn', { seconds: details.retryAfterSeconds });
    case 'number_locked':
      return t('errors.codes.number_locked', {
        minutes: Math.ceil(details.retryAfterSeconds / 60),
      });
    case 'store_closed':
      return t('errors.codes.store_closed', { time: formatDateTime(t, details.opensAt) });
    case 'address_too_far':
      // 5.02 km must not read as the allowed 5.0 km.
      return t('errors.codes.address_too_far', {
        distance: formatDistance(t, Math.max(details.distanceKm, DELIVERY_RADIUS_KM + 0.1)),
      });
    case 'status_conflict':
      return t(`errors.statusConflict.${details.status}`);
    default:
      return t(`errors.codes.${details.code}`, LIMITS);
  }
}

export function describeError(t: TFunction, error: unknown): string {
  return describeErrorDetails(
    t,
    error instanceof AppError ? error.details : { code: 'unexpected' },
  );
}

function isValidationKey(key: string): key is keyof typeof validationMessages {
  return key in validationMessages;
}

export function describeValidationIssue(t: TFunction, issue: string): string {
  const [key = '', limit] = issue.split(':');
  return t(`validation.${isValidationKey(key) ? key : 'required'}`, { limit });
}
