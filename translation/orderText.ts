import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { countUnits, type RequestedLine, toRequestedLine } from '@/domain/cart/cart';
import { formatAmount, formatAmountWithCount } from '@/domain/catalogue/units';
import { getMapLink } from '@/domain/geo';
import { getItemDisplayName } from '@/domain/goods';
import type { Language } from '@/domain/language';
import { formatRupees, formatShelfPrice } from '@/domain/money';
import {
  getOrderCode,
  getOrderPin,
  type Order,
  type OrderLine,
  REASON_CODES,
} from '@/domain/orders/order';
import { formatPhone } from '@/domain/phone';

import { formatDateTime, formatElapsedTime } from './dates';
import { formatAddressLines, formatDistance, formatItemNames } from './formatters';

const MAX_SUMMARY_NAMES = 2;

export function formatRequestedLine(
  { name, unit, quantity }: RequestedLine,
  language: Language,
): string {
  return compact([
    getItemDisplayName(name, language),
    formatAmountWithCount(unit, quantity, language),
  ]).join(' · ');
}

export function formatOrderLine(line: OrderLine, language: Language): string {
  return formatRequestedLine(toRequestedLine(line), language);
}

export function formatLineSummary(t: TFunction, lines: OrderLine[], language: Language): string {
  const names = lines.slice(0, MAX_SUMMARY_NAMES).map((line) => line.nameSnapshot);
  const ellipsis = lines.length > names.length ? '…' : '';
  return `${t('common.itemCount', { count: countUnits(lines) })}: ${formatItemNames(names, language)}${ellipsis}`;
}

/** Formats an open order's wait, or a closed order's time, with its distance. */
export function formatOrderAge(
  t: TFunction,
  { createdAt, closedAt, distanceKm }: Order,
  now: number,
): string {
  const time =
    closedAt === null ? formatElapsedTime(t, now - createdAt) : formatDateTime(t, closedAt, now);
  return distanceKm === null ? time : `${time} · ${formatDistance(t, distanceKm)}`;
}

export function formatReason(t: TFunction, reason: string): string {
  const code = REASON_CODES.find((candidate) => candidate === reason);
  return code ? t(`orders.reasons.${code}`) : reason;
}

export function formatSpokenOrder(
  t: TFunction,
  lines: RequestedLine[],
  total: number,
  language: Language,
): string[] {
  return [
    ...lines.map(
      ({ name, unit, quantity }) =>
        `${getItemDisplayName(name, language)}, ${formatAmount(unit, quantity, language)}`,
    ),
    t('orders.keepReady', { total: formatShelfPrice(total) }),
  ];
}

export function formatDeliverySlip(t: TFunction, order: Order, language: Language): string {
  const pin = getOrderPin(order);
  const sections = [
    [`${order.storeName} · ${t('orders.code', { code: getOrderCode(order.id) })}`],
    order.lines.map((line) => `• ${formatOrderLine(line, language)}`),
    [t('owner.cashToCollect', { total: formatRupees(order.total) })],
    compact([
      `${order.customerName}, ${formatPhone(order.customerPhone)}`,
      ...formatAddressLines(t, { ...order, text: order.addressText }),
      order.note && t('orders.note', { note: order.note }),
      pin && getMapLink(pin),
    ]),
  ];
  return sections.map((section) => section.join('\n')).join('\n\n');
}
