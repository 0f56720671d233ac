import { mkdirSync } from 'node:fs';
import path from 'node:path';

// Finnish town names are compounds such as "Kivijärvi".
const CITY_PREFIXES =
  'Haapa Hirven Honka Kala Kangas Karhu Kaura Kivi Koivu Kontio Kuusi Lehti Lumi Metsä Musta Myllyn Paju Pihlaja Rauta Ruoko Sini Tammi Terva Valkea';
const CITY_SUFFIXES = 'järvi joki koski lahti mäki niemi ranta salmi saari vesi harju linna';
const CITIES = CITY_SUFFIXES.split(' ').flatMap((suffix) =>
  CITY_PREFIXES.split(' ').map((prefix) => prefix + suffix),
);

/** Returns an index that no other worker of this run has. Creating a directory is atomic. */
function allocateIndex() {
  for (let index = 0; ; index += 1) {
    const markerPath = path.join(process.env.E2E_IDENTITY_DIRECTORY, String(index));
    const isCreated = mkdirSync(markerPath, { recursive: true }) !== undefined;
    if (isCreated) return index;
  }
}

/** Returns a realistic `{ email, city }`. Both are unique in this run. */
export function allocateIdentity() {
  const index = allocateIndex();
  return {
    email: `laura.niemi${index + 1}@mail.example`,
    city: CITIES[index] ?? `${CITIES[0]} ${index}`,
  };
}
