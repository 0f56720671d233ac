import differenceBy from 'lodash/differenceBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Notice from '../../../components/Notice';
import { formatDate } from '../../../utils/dateFormat';
import { useVisits } from '../hooks/useVisits';

/** Leads to the failed writes of visits outside `shownDays`. */
export default function OtherFailuresNotice({ shownDays, onShowDay }) {
  const { t } = useTranslation();
  const { data: visits = [] } = useVisits();

  const failedVisits = differenceBy(
    visits.filter((visit) => visit.failedWrite),
    shownDays.flatMap((day) => day.visits),
    'id',
  );
  if (failedVisits.length === 0) return null;

  const firstDate = new Date(failedVisits[0].start);
  return (
    <View className="pb-2">
      <Notice
        tone="danger"
        message={t('visits.agenda.failedElsewhere', { count: failedVisits.length })}
        action={{
          label: t('visits.agenda.showFailed', { day: formatDate(firstDate, 'weekdayShortDate') }),
          onPress: () => onShowDay(firstDate),
        }}
      />
    </View>
  );
}
