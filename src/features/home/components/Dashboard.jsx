import { useTranslation } from 'react-i18next';

import SectionState from '../../../components/SectionState';
import Skeleton from '../../../components/Skeleton';
import { useVisits } from '../../visits/hooks/useVisits';
import { findNextVisit } from '../homeRules';
import Alerts from './Alerts';
import FailedVisits from './FailedVisits';
import NextVisitCard from './NextVisitCard';
import NextVisitPlaceholder from './NextVisitPlaceholder';
import NoVisitCard from './NoVisitCard';
import Stats from './Stats';
import TodayVisits from './TodayVisits';

export default function Dashboard({ now }) {
  const { t } = useTranslation();
  const visitsQuery = useVisits();
  const visits = visitsQuery.data ?? [];
  const nextVisit = findNextVisit(visits, now);

  return (
    <>
      <SectionState
        query={visitsQuery}
        errorTitle={t('visits.loadFailed')}
        skeleton={
          <Skeleton className="">
            <NextVisitPlaceholder />
          </Skeleton>
        }
      >
        {() => (nextVisit ? <NextVisitCard visit={nextVisit} now={now} /> : <NoVisitCard />)}
      </SectionState>
      <FailedVisits visits={visits} />
      <Stats now={now} />
      <Alerts visits={visits} now={now} />
      <TodayVisits visits={visits} now={now} />
    </>
  );
}
