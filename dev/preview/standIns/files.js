import { Asset } from 'expo-asset';

/** Downloads the file that a phone would pass to the share sheet. */
export async function shareFile({ fileName, content, mimeType }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download leaves no copy with the app. */
export function deleteSharedFiles() {}

export async function readAssetText(assetModule) {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return response.text();
}

export async function readAssetBytes(assetModule, { offset, length }) {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return new Uint8Array(await response.arrayBuffer()).slice(offset, offset + length);
}

/** A browser serves a cached image under its original URL. */
export async function findCachedImageUri(imageUrl) {
  return imageUrl;
}
