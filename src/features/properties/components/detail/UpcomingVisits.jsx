import { useTranslation } from 'react-i18next';

import Card from '../../../../components/Card';
import IconTile from '../../../../components/IconTile';
import Row from '../../../../components/Row';
import SectionState from '../../../../components/SectionState';
import Skeleton from '../../../../components/Skeleton';
import SkeletonRows from '../../../../components/SkeletonRows';
import { useNow } from '../../../../hooks/useNow';
import { useVisits } from '../../../visits/hooks/useVisits';
import { getUpcomingVisits } from '../../propertyVisits';
import VisitSection from './VisitSection';

export default function UpcomingVisits({ propertyId }) {
  const { t } = useTranslation();
  const now = useNow();
  const visitsQuery = useVisits();

  function renderVisits(visits) {
    const upcomingVisits = getUpcomingVisits(visits, propertyId, now);
    if (upcomingVisits.length > 0) {
      return <VisitSection title={t('properties.visits.upcoming')} visits={upcomingVisits} />;
    }

    return (
      <Card>
        <Row
          leading={<IconTile icon="calendar-blank-outline" />}
          title={t('visits.agenda.emptyTitle')}
          subtitle={t('visits.agenda.emptyMessage')}
        />
      </Card>
    );
  }

  const skeleton = (
    <Skeleton className="">
      <SkeletonRows rowCount={2} />
    </Skeleton>
  );

  return (
    <SectionState query={visitsQuery} errorTitle={t('visits.loadFailed')} skeleton={skeleton}>
      {renderVisits}
    </SectionState>
  );
}
