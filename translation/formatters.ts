import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { Address } from '@/domain/account/address';
import { DELETED_USER_NAME } from '@/domain/account/user';
import type { StoreComparison } from '@/domain/api/contract';
import { getCategoryDisplayName, getItemDisplayName } from '@/domain/goods';
import type { Language } from '@/domain/language';
import { formatPhone } from '@/domain/phone';
import type { Store } from '@/domain/stores/store';

import { formatTimeOfDay, getWeekdayNames } from './dates';

export function formatDistance(t: TFunction, kilometres: number): string {
  return t('common.kilometres', { distance: kilometres.toFixed(1) });
}

export function formatPartyName(t: TFunction, name: string): string {
  return name === DELETED_USER_NAME ? t('common.deletedUser') : name;
}

export function formatItemNames(names: string[], language: Language): string {
  return names.map((name) => getItemDisplayName(name, language)).join(', ');
}

export function formatCategory(t: TFunction, category: string, language: Language): string {
  return category ? getCategoryDisplayName(category, language) : t('store.otherItems');
}

export function formatRating(t: TFunction, { ratingAvg, ratingCount }: Store): string {
  return ratingCount > 0 ? `${ratingAvg.toFixed(1)} (${ratingCount})` : t('stores.new');
}

export function formatStoreHours(
  t: TFunction,
  { openingTimes, weeklyDayOff, hours }: Store,
): string {
  return compact([
    openingTimes &&
      t('hours.range', {
        from: formatTimeOfDay(t, openingTimes.openMinute),
        to: formatTimeOfDay(t, openingTimes.closeMinute),
      }),
    weeklyDayOff !== null && t('hours.closedOn', { day: getWeekdayNames(t)[weeklyDayOff] }),
    hours,
  ]).join(' · ');
}

export function formatAddressLines(
  t: TFunction,
  address: Pick<Address, 'text' | 'landmark' | 'contactName' | 'contactPhone'>,
): string[] {
  const { text, landmark, contactName, contactPhone } = address;
  const contact = compact([contactName, contactPhone && formatPhone(contactPhone)]).join(', ');
  return compact([
    text,
    landmark && t('address.landmarkLine', { landmark }),
    contact && t('address.contactLine', { contact }),
  ]);
}

/** Formats how much of a basket a store has: "All 5 items" or "4 of 5: no ginger". */
export function formatCoverage(
  t: TFunction,
  { matchedCount, missingCount, missingNames }: StoreComparison,
  language: Language,
): string {
  if (missingCount === 0) return t('move.hasAll', { count: matchedCount });
  const names =
    formatItemNames(missingNames, language).toLowerCase() +
    (missingCount > missingNames.length ? '…' : '');
  return t('move.hasSome', { matchedCount, lineCount: matchedCount + missingCount, names });
}
