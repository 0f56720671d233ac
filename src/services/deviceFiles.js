import { Asset } from 'expo-asset';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

function getShareDirectory() {
  return new Directory(Paths.cache, 'shared');
}

/** Writes `content` (a string or a Uint8Array) to a cache file and opens the share sheet. */
export async function shareFile({ fileName, content, mimeType }) {
  const directory = getShareDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}

/** Deletes what shareFile wrote. It cannot do so itself: Android apps read the file later. */
export function deleteSharedFiles() {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

// Android keeps assets inside the APK, so downloadAsync first copies one to a readable file.
async function getAssetFile(assetModule) {
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  return new File(localUri);
}

export async function readAssetText(assetModule) {
  const file = await getAssetFile(assetModule);
  return file.text();
}

/** Returns up to `length` bytes from `offset`, without loading the rest of the asset. */
export async function readAssetBytes(assetModule, { offset, length }) {
  const file = await getAssetFile(assetModule);
  const fileHandle = file.open(FileMode.ReadOnly);
  try {
    fileHandle.offset = offset;
    return await fileHandle.readBytes(length);
  } finally {
    fileHandle.close();
  }
}

/** Returns the file URI of `imageUrl` in expo-image's disk cache, or null if it is not cached. */
export async function findCachedImageUri(imageUrl) {
  const path = await Image.getCachePathAsync(imageUrl);
  return path ? `file://${path}` : null;
}
