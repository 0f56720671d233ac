import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import Text from '../../../components/Text';
import { formatDate } from '../../../utils/dateFormat';

/** A header button drawn as a calendar page with the day of the month. */
export default function TodayButton({ today, onPress }) {
  const { t } = useTranslation();

  return (
    <Pressable
      role="button"
      aria-label={t('visits.agenda.today', { date: formatDate(today, 'dayMonth') })}
      onPress={onPress}
      className="h-target w-target items-center justify-center active:opacity-60"
    >
      <View className="h-6 w-6 items-center justify-center rounded-md border-2 border-t-4 border-on-primary">
        <Text variant="tab" color="on-primary" allowFontScaling={false}>
          {today.getDate()}
        </Text>
      </View>
    </Pressable>
  );
}
