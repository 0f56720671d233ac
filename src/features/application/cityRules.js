import deburr from 'lodash/deburr';

const MAX_SUGGESTION_COUNT = 6;

function buildCityKey(city) {
  return deburr(city).toLowerCase().trim().replace(/\s+/g, ' ');
}

/** Returns true if the names differ only in case, accents or spacing. */
export function isSameCity(firstCity, secondCity) {
  return buildCityKey(firstCity) === buildCityKey(secondCity);
}

/** Returns the first few of `servedCities` whose name contains `text`. */
export function suggestCities(servedCities, text) {
  return servedCities
    .filter((city) => buildCityKey(city).includes(buildCityKey(text)))
    .slice(0, MAX_SUGGESTION_COUNT);
}
