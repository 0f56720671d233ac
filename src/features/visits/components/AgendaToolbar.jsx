import { addWeeks } from 'date-fns/addWeeks';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconButton from '../../../components/IconButton';
import SegmentedControl from '../../../components/SegmentedControl';
import Text from '../../../components/Text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { formatDate } from '../../../utils/dateFormat';

const VIEWS = ['day', 'week'];

export default function AgendaToolbar({ date, view, onDateChange, onViewChange }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();

  return (
    <View className="flex-row items-center justify-between">
      <View className="-ml-3 max-w-[232px] flex-1 flex-row items-center">
        <IconButton
          icon="chevron-left"
          label={t('visits.agenda.previousWeek')}
          onPress={() => onDateChange(addWeeks(date, -1))}
        />
        {/* The fixed width keeps Next week under the thumb when the month changes. */}
        <Text
          variant="heading"
          aria-live="polite"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="-mx-2 flex-1 text-center"
        >
          {formatDate(date, isNarrow ? 'shortMonthYear' : 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('visits.agenda.nextWeek')}
          onPress={() => onDateChange(addWeeks(date, 1))}
        />
      </View>
      <SegmentedControl
        label={t('visits.agenda.view')}
        options={VIEWS.map((value) => ({ value, label: t(`visits.agenda.${value}`) }))}
        value={view}
        onChange={onViewChange}
      />
    </View>
  );
}
