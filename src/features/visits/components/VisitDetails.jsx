import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ScreenFooter from '../../../components/ScreenFooter';
import ScreenScrollView from '../../../components/ScreenScrollView';
import { useNow } from '../../../hooks/useNow';
import { blocksTime } from '../scheduleRules';
import { canOpenAccessCode, getExtensionMinutes, isBooked, isRunning } from '../visitRules';
import ExtendButton from './ExtendButton';
import FailedWritePanel from './FailedWritePanel';
import OutcomeSection from './OutcomeSection';
import ProspectCard from './ProspectCard';
import RemovalActions from './RemovalActions';
import VisitHeading from './VisitHeading';
import VisitPropertyCard from './VisitPropertyCard';

export default function VisitDetails({ visit, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();

  return (
    <>
      <ScreenScrollView onRefresh={onRefresh}>
        <VisitHeading visit={visit} now={now} />
        {visit.failedWrite && (
          <Card className="p-4">
            <FailedWritePanel key={visit.failedWrite.id} visit={visit} />
          </Card>
        )}
        {isRunning(visit, now) && getExtensionMinutes(visit) > 0 && <ExtendButton visit={visit} />}
        <ProspectCard visit={visit} />
        <VisitPropertyCard propertyId={visit.propertyId} />
        {blocksTime(visit) && <OutcomeSection visit={visit} now={now} />}
        {isBooked(visit) && <RemovalActions visit={visit} now={now} />}
      </ScreenScrollView>
      {canOpenAccessCode(visit, now) && (
        <ScreenFooter>
          <Button
            label={t('visits.detail.getAccessCode')}
            icon="key-variant"
            onPress={() => navigation.navigate('AccessCode', { visitId: visit.id })}
          />
        </ScreenFooter>
      )}
    </>
  );
}
