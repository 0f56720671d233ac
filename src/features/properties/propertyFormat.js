import i18n from '../../config/i18n';
import { formatNumber, formatPrice } from '../../utils/numberFormat';

export function formatRooms(roomCount) {
  return i18n.t('properties.rooms', { count: roomCount });
}

export function formatArea(areaSqm) {
  return i18n.t('properties.area', { area: formatNumber(areaSqm) });
}

export function formatRoomsAndArea(property) {
  return `${formatRooms(property.rooms)} · ${formatArea(property.areaSqm)}`;
}

export function formatMonthlyRent(property) {
  return `${formatPrice(property.rent, property.currency)} ${i18n.t('properties.perMonthSuffix')}`;
}

/** Describes the rent filter, or returns null when it is not set. `currency` may be unknown. */
export function formatRentRange({ rentMin, rentMax }, currency) {
  const formatRent = (rent) => (currency ? formatPrice(rent, currency) : formatNumber(rent));
  const hasMinimum = rentMin !== undefined;
  const hasMaximum = rentMax !== undefined;

  if (hasMinimum && hasMaximum) return `${formatRent(rentMin)} – ${formatRent(rentMax)}`;
  if (hasMinimum) return i18n.t('properties.filters.rentFrom', { rent: formatRent(rentMin) });
  if (hasMaximum) return i18n.t('properties.filters.rentUpTo', { rent: formatRent(rentMax) });
  return null;
}
