import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { registerOpenSheet } from '../stores/sheetStore';
import KeyboardAvoider from './KeyboardAvoider';
import Text from './Text';

const SCRIM_OPACITY = 0.55;
const DISMISS_DRAG_DISTANCE = 80;

/** The scrim and panel of a Sheet. `progress` runs from 0 (hidden) to 1 (open). */
export default function SheetPanel({ isVisible, progress, title, footer, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const dragOffset = useSharedValue(0);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() * SCRIM_OPACITY }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragOffset.get() }],
  }));

  const dragGesture = usePanGesture({
    onUpdate: (event) => {
      dragOffset.set(Math.max(event.translationY, 0));
    },
    onDeactivate: () => {
      if (dragOffset.get() > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0));
    },
  });

  useEffect(() => {
    if (!isVisible) return undefined;
    Keyboard.dismiss();
    return registerOpenSheet();
  }, [isVisible]);

  // The dialog role has no native meaning, so a screen reader would not say that a sheet opened.
  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(title);
  }, [isVisible, title]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <KeyboardAvoider
      role="dialog"
      aria-modal
      aria-label={title}
      aria-hidden={!isVisible}
      onAccessibilityEscape={onClose}
      // A closing sheet ignores taps, so its action cannot run twice.
      style={{ paddingTop: insets.top, pointerEvents: isVisible ? 'auto' : 'none' }}
      className="justify-end overflow-hidden"
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={onClose}
          className="flex-1 bg-scrim"
        />
      </Animated.View>
      <Animated.View style={[{ flexShrink: 1 }, panelStyle]}>
        <View
          className="mt-4 shrink rounded-t-sheet bg-surface"
          style={{ paddingBottom: insets.bottom }}
        >
          <GestureDetector gesture={dragGesture}>
            <View className="gap-4 px-5 pb-3 pt-2.5">
              <View className="h-1 w-10 self-center rounded-full bg-input-border opacity-50" />
              <Text role="heading" aria-level={2} variant="title">
                {title}
              </Text>
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerClassName={`gap-3 px-5 ${footer ? 'pb-1' : 'pb-4'}`}
          >
            {children}
          </ScrollView>
          {footer && <View className="gap-3 px-5 py-3">{footer}</View>}
        </View>
      </Animated.View>
    </KeyboardAvoider>
  );
}
