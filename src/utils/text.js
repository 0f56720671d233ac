/** Removes the direction marks and variation selectors that contact apps add to copied text. */
export function removeInvisibleCharacters(text) {
  return text.normalize('NFKC').replace(/[\p{Cf}\p{Variation_Selector}]/gu, '');
}

export function getFirstName(fullName) {
  return fullName.split(/\s+/)[0];
}

/** Returns the first letters of the first and last words of `fullName`. */
export function getInitials(fullName) {
  const [firstWord, ...otherWords] = fullName.split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}
