import clamp from 'lodash/clamp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, useWindowDimensions, View } from 'react-native';

import Photo from '../../../../components/Photo';
import { usePhotoViewer } from '../../hooks/usePhotoViewer';
import FullScreenPhotos from './FullScreenPhotos';
import PhotoCounter from './PhotoCounter';

export default function Gallery({ images, height }) {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const [pageIndex, setPageIndex] = useState(0);
  const { viewer, openViewer, closeViewer } = usePhotoViewer(images);

  function renderImage({ item, index }) {
    return (
      <Pressable
        role="button"
        aria-label={t('properties.detail.openPhoto', { number: index + 1, total: images.length })}
        onPress={() => openViewer(index)}
        className="active:opacity-90"
      >
        <Photo path={item.cardUrl} style={{ width, height }} />
      </Pressable>
    );
  }

  return (
    <View
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={images}
        renderItem={renderImage}
        getItemLayout={(data, index) => ({ index, length: width, offset: width * index })}
        initialNumToRender={2}
        windowSize={3}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      />
      {images.length > 1 && (
        <View className="absolute bottom-3 right-4" style={{ pointerEvents: 'none' }}>
          <PhotoCounter index={clamp(pageIndex, 0, images.length - 1)} count={images.length} />
        </View>
      )}
      {viewer && <FullScreenPhotos {...viewer} onClose={closeViewer} />}
    </View>
  );
}
