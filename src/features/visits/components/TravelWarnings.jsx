import keyBy from 'lodash/keyBy';
import round from 'lodash/round';
import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import { formatNumber } from '../../../utils/numberFormat';
import { useAssignments } from '../../assignments/hooks/useAssignments';
import { findTravelWarnings } from '../scheduleRules';

export default function TravelWarnings({ slot, visits }) {
  const { t } = useTranslation();
  const { data: assignments = [] } = useAssignments();
  const properties = assignments.map((assignment) => assignment.property);

  return findTravelWarnings(visits, slot, keyBy(properties, 'id')).map((warning) => (
    <Notice
      key={warning.position}
      tone="warning"
      icon="map-marker-distance"
      title={t('visits.form.travelTitle')}
      message={t(`visits.form.travel.${warning.position}`, {
        address: warning.property.addressLine,
        count: warning.gapMinutes,
        distance: formatNumber(round(warning.distanceKm, 1)),
        travelMinutes: warning.travelMinutes,
      })}
    />
  ));
}
