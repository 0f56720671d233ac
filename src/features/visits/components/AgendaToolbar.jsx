import { addWeeks } from 'date-fns/addWeeks';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconButton from '../../../components/IconButton';
import SegmentedControl from '../../../components/SegmentedControl';
import Text from '../../../components/Text';
import { formatDate } from '../../../utils/dateFormat';

const VIEWS = ['day', 'week'];

export default function AgendaToolbar({ date, view, onDateChange, onViewChange }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap items-center justify-between">
      <View className="-ml-3 flex-row items-center">
        <IconButton
          icon="chevron-left"
          label={t('visits.agenda.previousWeek')}
          onPress={() => onDateChange(addWeeks(date, -1))}
        />
        {/* The minimum width keeps Next week under the thumb when the month changes. */}
        <Text variant="heading" aria-live="polite" className="-mx-1 min-w-[90px] text-center">
          {formatDate(date, 'shortMonthYear')}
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
