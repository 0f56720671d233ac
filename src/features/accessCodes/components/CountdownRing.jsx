import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import clamp from 'lodash/clamp';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  createAnimatedComponent,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import Text from '../../../components/Text';
import { useIsShort } from '../../../hooks/useIsShort';
import { useThemeColors } from '../../../styles/theme';
import { formatCountdown } from '../accessCodeFormat';

const REGULAR_RING = {
  size: 168,
  strokeWidth: 10,
  textVariant: 'display',
  captionKey: 'untilExpiry',
};
const SMALL_RING = { size: 116, strokeWidth: 7, textVariant: 'title', captionKey: 'remaining' };
const WARNING_MINUTES = 5;

const AnimatedCircle = createAnimatedComponent(Circle);

export default function CountdownRing({ validFrom, validTo, now }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { size, strokeWidth, textVariant, captionKey } = useIsShort() ? SMALL_RING : REGULAR_RING;

  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth };
  const circumference = 2 * Math.PI * circle.r;
  const minutesLeft = differenceInMinutes(validTo, now, { roundingMethod: 'ceil' });
  const isEnding = minutesLeft <= WARNING_MINUTES;
  const windowMs = differenceInMilliseconds(validTo, validFrom);
  const elapsedFraction = clamp(differenceInMilliseconds(now, validFrom) / windowMs, 0, 1);

  const progress = useSharedValue(elapsedFraction);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * progress.get() }));

  useEffect(() => {
    progress.set(withTiming(elapsedFraction));
  }, [elapsedFraction, progress]);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('accessCodes.spokenCountdown', { count: minutesLeft })}
      className="self-center"
    >
      <View className="-rotate-90">
        <Svg width={size} height={size} fill="none">
          <Circle {...circle} stroke={colors[isEnding ? 'warning-fill' : 'success-fill']} />
          <AnimatedCircle
            {...circle}
            stroke={colors[isEnding ? 'warning' : 'accent']}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <View className="absolute inset-0 items-center justify-center">
        <Text variant={textVariant} isTabular allowFontScaling={false}>
          {formatCountdown(validTo, now)}
        </Text>
        <Text variant="caption" color="secondary" allowFontScaling={false}>
          {t(`accessCodes.${captionKey}`)}
        </Text>
      </View>
    </View>
  );
}
