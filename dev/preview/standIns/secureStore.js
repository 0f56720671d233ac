// AsyncStorage also uses localStorage in a browser; the prefix keeps the two stores apart.
const KEY_PREFIX = 'secureStore.';

export async function getItemAsync(key) {
  return localStorage.getItem(KEY_PREFIX + key);
}

export async function setItemAsync(key, value) {
  localStorage.setItem(KEY_PREFIX + key, value);
}

export async function deleteItemAsync(key) {
  localStorage.removeItem(KEY_PREFIX + key);
}
