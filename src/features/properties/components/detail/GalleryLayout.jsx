import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import OfflineBanner from '../../../../components/OfflineBanner';
import { useRefreshControl } from '../../../../hooks/useRefreshControl';
import Gallery from './Gallery';
import GalleryHeader from './GalleryHeader';

const GALLERY_WINDOW_FRACTION = 1 / 3;
const HEADER_HEIGHT = 56;

/** The frame of a screen whose content starts with `images` under the status bar. */
export default function GalleryLayout({ title, images, updatedAt, onRefresh, footer, children }) {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const refreshControl = useRefreshControl(onRefresh, { topOffset: insets.top });
  const [isGalleryHidden, setIsGalleryHidden] = useState(false);
  const galleryHeight = Math.round(windowHeight * GALLERY_WINDOW_FRACTION);

  function handleScroll({ nativeEvent }) {
    setIsGalleryHidden(nativeEvent.contentOffset.y >= galleryHeight - insets.top - HEADER_HEIGHT);
  }

  return (
    <View className="flex-1 bg-background">
      <GalleryHeader title={title} isOpaque={isGalleryHidden || images.length === 0} />
      <ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <Gallery images={images} height={galleryHeight} />
        <OfflineBanner updatedAt={updatedAt} />
        <View className="gap-3 p-4">{children}</View>
      </ScrollView>
      {footer}
    </View>
  );
}
