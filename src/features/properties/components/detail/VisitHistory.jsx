import unionBy from 'lodash/unionBy';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../../../hooks/useNow';
import { useVisits } from '../../../visits/hooks/useVisits';
import { useOlderPropertyVisits } from '../../hooks/useOlderPropertyVisits';
import { getVisitHistory } from '../../propertyVisits';
import VisitSection from './VisitSection';

export default function VisitHistory({ propertyId }) {
  const { t } = useTranslation();
  const now = useNow();
  const { data: recentVisits } = useVisits();
  const { data: olderVisits } = useOlderPropertyVisits(propertyId);
  const visits = unionBy(recentVisits, olderVisits, 'id');

  return (
    <VisitSection
      title={t('properties.visits.history')}
      visits={getVisitHistory(visits, propertyId, now)}
    />
  );
}
