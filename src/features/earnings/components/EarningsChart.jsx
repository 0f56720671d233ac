import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import Text from '../../../components/Text';
import { useThemeColors } from '../../../styles/theme';
import { formatDate } from '../../../utils/dateFormat';
import { formatAmount } from '../../../utils/numberFormat';

const CHART_HEIGHT = 112;
const EMPTY_BAR_HEIGHT = 3;
const MIN_BAR_HEIGHT = 8;
const BAR_RADIUS = 6;

function getBarHeight(amount, maxAmount) {
  if (amount === 0) return EMPTY_BAR_HEIGHT;
  return Math.max((amount / maxAmount) * CHART_HEIGHT, MIN_BAR_HEIGHT);
}

function MonthBar({ month, currency, height, isSelected, onPress }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const unselectedFill = month.amount === 0 ? colors.border : colors['accent-soft'];

  return (
    <Pressable
      role="button"
      aria-label={t('earnings.chart.bar', {
        month: formatDate(month.period, 'monthYear'),
        amount: formatAmount(month.amount, currency),
      })}
      // ARIA does not allow aria-selected on a button; VoiceOver and TalkBack announce this state.
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      className="flex-1 gap-1.5 pb-3 active:opacity-60"
    >
      <Svg width="100%" height={CHART_HEIGHT} style={{ pointerEvents: 'none' }} aria-hidden>
        <Rect
          x="14%"
          y={CHART_HEIGHT - height}
          width="72%"
          height={height}
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={isSelected ? colors.accent : unselectedFill}
        />
      </Svg>
      <Text
        variant="pill"
        color={isSelected ? 'foreground' : 'tertiary'}
        maxFontSizeMultiplier={1.3}
        className="text-center"
      >
        {formatDate(month.period, 'monthInitial')}
      </Text>
    </Pressable>
  );
}

/** A bar for each of `months`, all in `currency`. Each bar is a button that selects its month. */
export default function EarningsChart({ months, currency, selectedPeriod, onSelectPeriod }) {
  const { t } = useTranslation();
  const maxAmount = Math.max(...months.map((month) => month.amount));

  return (
    <View role="group" aria-label={t('earnings.chart.title')} className="flex-row px-3">
      {months.map((month) => (
        <MonthBar
          key={month.period}
          month={month}
          currency={currency}
          height={getBarHeight(month.amount, maxAmount)}
          isSelected={month.period === selectedPeriod}
          onPress={() => onSelectPeriod(month.period)}
        />
      ))}
    </View>
  );
}
