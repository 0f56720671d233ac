import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import OfflineBanner from '../../../../components/OfflineBanner';
import { useRefreshControl } from '../../../../hooks/useRefreshControl';
import EmptyGallery from './EmptyGallery';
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
  const headerBottom = insets.top + HEADER_HEIGHT;
  const hasImages = images.length > 0;

  function handleScroll({ nativeEvent }) {
    setIsGalleryHidden(nativeEvent.contentOffset.y >= galleryHeight - headerBottom);
  }

  return (
    <View className="flex-1 bg-background">
      <GalleryHeader title={title} isOpaque={isGalleryHidden || !hasImages} />
      <ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        {hasImages ? (
          <Gallery images={images} height={galleryHeight} />
        ) : (
          <EmptyGallery topOffset={headerBottom} />
        )}
        <OfflineBanner updatedAt={updatedAt} />
        <View className="gap-3 p-4">{children}</View>
      </ScrollView>
      {footer}
    </View>
  );
}
