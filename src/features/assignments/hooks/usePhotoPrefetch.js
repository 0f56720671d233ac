import { Image } from 'expo-image';
import { useEffect } from 'react';

import { useIsOnline } from '../../../hooks/useIsOnline';
import { getServerUrl } from '../../../services/apiClient';
import { isActiveAssignment } from '../assignmentRules';
import { useAssignments } from './useAssignments';

function getPhotoUrls({ property: { images } }) {
  if (images.length === 0) return [];
  return [images[0].thumbnailUrl, ...images.map((image) => image.cardUrl)].map(getServerUrl);
}

/** Keeps the photos of the agent's active properties in the disk cache, for offline use. */
export function usePhotoPrefetch() {
  const { data: assignments } = useAssignments();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!assignments || !isOnline) return;
    const photoUrls = assignments.filter(isActiveAssignment).flatMap(getPhotoUrls);
    if (photoUrls.length > 0) Image.prefetch(photoUrls, 'disk');
  }, [assignments, isOnline]);
}
