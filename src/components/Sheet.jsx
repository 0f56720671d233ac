import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Portal } from 'react-native-portalize';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import SheetPanel from './SheetPanel';

const TRANSITION = { duration: 220, easing: Easing.out(Easing.cubic) };

/**
 * A bottom sheet, shown while `isOpen` and its screen has focus. `children` render in the portal
 * host, outside the screen's contexts, and receive new props one render late: a form in a sheet
 * keeps its state in a component among `children`.
 */
export default function Sheet({ isOpen, ...panelProps }) {
  const isScreenFocused = useIsFocused();
  const isVisible = isOpen && isScreenFocused;
  const progress = useSharedValue(0);
  const [isMounted, setIsMounted] = useState(false);

  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return undefined;
    progress.set(withTiming(isVisible ? 1 : 0, TRANSITION));
    if (isVisible) return undefined;
    const timeoutId = setTimeout(() => setIsMounted(false), TRANSITION.duration);
    return () => clearTimeout(timeoutId);
  }, [isMounted, isVisible, progress]);

  if (!isMounted) return null;

  return (
    <Portal>
      <SheetPanel isVisible={isVisible} progress={progress} {...panelProps} />
    </Portal>
  );
}
