import { Pressable, View } from 'react-native';

import { SHADOWS } from '../styles/theme';

const CARD_CLASS_NAME = 'overflow-hidden rounded-card border border-border bg-surface';

/** A rounded surface without padding. It is a button when it has `onPress`. */
export default function Card({ className = '', onPress, ...viewProps }) {
  if (!onPress) {
    return (
      <View className={`${CARD_CLASS_NAME} ${className}`} style={SHADOWS.card} {...viewProps} />
    );
  }

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${CARD_CLASS_NAME} active:opacity-70 ${className}`}
      style={SHADOWS.card}
      {...viewProps}
    />
  );
}
