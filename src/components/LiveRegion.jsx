import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

/** A View whose changes TalkBack reads. iOS has no live regions, so it speaks `announcement`. */
export default function LiveRegion({ announcement, ...viewProps }) {
  useEffect(() => {
    if (Platform.OS === 'ios' && announcement) {
      AccessibilityInfo.announceForAccessibilityWithOptions(announcement, { queue: true });
    }
  }, [announcement]);

  // View flattening would move the children out of the native view that is the region.
  return <View aria-live="polite" collapsable={false} {...viewProps} />;
}
