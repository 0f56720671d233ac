import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import unionBy from 'lodash/unionBy';
import { useTranslation } from 'react-i18next';

import Card from '../../../../components/Card';
import IconTile from '../../../../components/IconTile';
import QueryState from '../../../../components/QueryState';
import Row from '../../../../components/Row';
import Skeleton from '../../../../components/Skeleton';
import SkeletonRows from '../../../../components/SkeletonRows';
import { useNow } from '../../../../hooks/useNow';
import { isVisitableAssignment } from '../../../assignments/assignmentRules';
import { useVisits } from '../../../visits/hooks/useVisits';
import { isUpcoming } from '../../../visits/visitRules';
import { useOlderPropertyVisits } from '../../hooks/useOlderPropertyVisits';
import VisitSection from './VisitSection';

export default function PropertyVisits({ assignment }) {
  const { t } = useTranslation();
  const now = useNow();
  const visitsQuery = useVisits();
  const { data: olderVisits } = useOlderPropertyVisits(assignment.propertyId);

  function renderVisits(recentVisits) {
    const propertyVisits = recentVisits.filter(
      (visit) => visit.propertyId === assignment.propertyId,
    );
    const [upcomingVisits, otherVisits] = partition(propertyVisits, (visit) =>
      isUpcoming(visit, now),
    );
    const historyVisits = orderBy(unionBy(otherVisits, olderVisits, 'id'), 'start', 'desc');

    return (
      <>
        {upcomingVisits.length === 0 && isVisitableAssignment(assignment) && (
          <Card>
            <Row
              leading={<IconTile icon="calendar-blank-outline" />}
              title={t('properties.visits.emptyTitle')}
              subtitle={t('properties.visits.emptyMessage')}
            />
          </Card>
        )}
        <VisitSection title={t('properties.visits.upcoming')} visits={upcomingVisits} />
        <VisitSection title={t('properties.visits.history')} visits={historyVisits} />
      </>
    );
  }

  const skeleton = (
    <Skeleton className="">
      <SkeletonRows rowCount={2} />
    </Skeleton>
  );

  return (
    <QueryState query={visitsQuery} skeleton={skeleton}>
      {renderVisits}
    </QueryState>
  );
}
