import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import FieldError from '../../../components/FieldError';
import { formatDate, formatTime } from '../../../utils/dateFormat';
import { splitStart } from '../visitFormRules';
import { checkSlot } from '../visitSchemas';
import DateTimeField from './DateTimeField';
import OverlapNotice from './OverlapNotice';
import TravelWarnings from './TravelWarnings';

/** The date and start time, checked as they change. `context` is that of checkSlot. */
export default function StartFields({ control, context }) {
  const { t } = useTranslation();
  const { value: day, onChange: setDay } = useController({ control, name: 'day' }).field;
  const { value: time, onChange: setTime } = useController({ control, name: 'time' }).field;
  const [propertyId, durationMin] = useWatch({ control, name: ['propertyId', 'durationMin'] });
  const { slot, errorKey, overlappingVisit } = checkSlot(
    { propertyId, day, time, durationMin },
    context,
  );

  // A picker shifts a time that a clock change skips. No clock changes at noon or on 15 January.
  const dayValue = parseISO(`${day}T12:00`);
  const timeValue = parseISO(`${context.now.getFullYear()}-01-15T${time}`);

  function setStart(start) {
    const values = splitStart(start);
    setDay(values.day);
    setTime(values.time);
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-3">
        <DateTimeField
          mode="date"
          label={t('visits.form.date')}
          value={dayValue}
          minimumDate={context.visit ? undefined : startOfDay(context.now)}
          text={formatDate(dayValue, 'weekdayShortDate')}
          onChange={(date) => setDay(splitStart(date).day)}
        />
        <DateTimeField
          mode="time"
          label={t('visits.form.startTime')}
          value={timeValue}
          text={formatTime(timeValue)}
          isInvalid={Boolean(errorKey)}
          onChange={(date) => setTime(splitStart(date).time)}
        />
      </View>
      {overlappingVisit && (
        <OverlapNotice
          slot={slot}
          overlappingVisit={overlappingVisit}
          visits={context.visits}
          onStartChange={setStart}
        />
      )}
      {errorKey && !overlappingVisit && <FieldError message={t(errorKey)} />}
      {!errorKey && <TravelWarnings slot={slot} visits={context.visits} />}
    </View>
  );
}
