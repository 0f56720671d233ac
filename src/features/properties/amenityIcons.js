// Amenities are free text. The first matching pattern wins, so "dishwasher" precedes "washer".
const AMENITY_ICONS = [
  { pattern: /dishwasher/i, icon: 'dishwasher' },
  { pattern: /washer|washing|laundry/i, icon: 'washing-machine' },
  { pattern: /balcony|terrace/i, icon: 'balcony' },
  { pattern: /bath/i, icon: 'bathtub-outline' },
  { pattern: /bike|bicycle/i, icon: 'bike' },
  { pattern: /broadband|internet|wi-?fi/i, icon: 'wifi' },
  { pattern: /courtyard|garden/i, icon: 'tree-outline' },
  { pattern: /elevator|lift/i, icon: 'elevator-passenger-outline' },
  { pattern: /fireplace|tiled stove/i, icon: 'fireplace' },
  { pattern: /\bfurnished/i, icon: 'sofa-outline' },
  { pattern: /garage|parking/i, icon: 'car-outline' },
  { pattern: /\bpets?\b/i, icon: 'paw-outline' },
  { pattern: /sauna/i, icon: 'heat-wave' },
  { pattern: /step-free|wheelchair/i, icon: 'wheelchair-accessibility' },
  { pattern: /storage/i, icon: 'archive-outline' },
];

export function getAmenityIcon(amenity) {
  return AMENITY_ICONS.find(({ pattern }) => pattern.test(amenity))?.icon ?? 'check';
}
