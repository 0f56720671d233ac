import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNativeModules } from '../../../contexts/NativeModulesContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getServerUrl } from '../../../services/apiClient';
import { showErrorToast } from '../../../utils/toast';

/** `viewer` is `{ sources, initialIndex }` while the full-screen viewer is open, otherwise null. */
export function usePhotoViewer(images) {
  const { t } = useTranslation();
  const { files } = useNativeModules();
  const isOnline = useIsOnline();
  const [viewer, setViewer] = useState(null);

  // The viewer renders React Native's Image, which does not read expo-image's disk cache.
  async function findSource(image) {
    if (isOnline) return { uri: getServerUrl(image.fullUrl) };
    const uri = await files.findCachedImageUri(getServerUrl(image.cardUrl));
    return uri && { uri };
  }

  async function openViewer(imageIndex) {
    const foundSources = await Promise.all(images.map(findSource));
    if (!foundSources[imageIndex]) {
      showErrorToast(t('errors.network_error'));
      return;
    }
    const sources = foundSources.filter(Boolean);
    setViewer({ sources, initialIndex: sources.indexOf(foundSources[imageIndex]) });
  }

  const closeViewer = useCallback(() => setViewer(null), []);

  return { viewer, openViewer, closeViewer };
}
