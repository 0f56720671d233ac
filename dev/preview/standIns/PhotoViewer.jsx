import { useState } from 'react';
import { Image, Modal, Pressable, View } from 'react-native';

/** A modal with the props of react-native-image-viewing. A click replaces the swipe. */
export default function PhotoViewer({
  images,
  imageIndex,
  visible,
  onRequestClose,
  HeaderComponent,
}) {
  const [currentIndex, setCurrentIndex] = useState(imageIndex);

  return (
    <Modal visible={visible} onRequestClose={onRequestClose} aria-label="Photos">
      <Pressable
        role="button"
        aria-label="Next photo"
        onPress={() => setCurrentIndex((currentIndex + 1) % images.length)}
        style={{ flex: 1, backgroundColor: 'black' }}
      >
        <Image source={images[currentIndex]} resizeMode="contain" style={{ flex: 1 }} />
      </Pressable>
      <View style={{ position: 'absolute', top: 0, width: '100%' }}>
        <HeaderComponent imageIndex={currentIndex} />
      </View>
    </Modal>
  );
}
