export const secureStoreItems = new Map();

export async function getItemAsync(key) {
  return secureStoreItems.get(key) ?? null;
}

export async function setItemAsync(key, value) {
  secureStoreItems.set(key, value);
}

export async function deleteItemAsync(key) {
  secureStoreItems.delete(key);
}
