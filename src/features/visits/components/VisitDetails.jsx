import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ScreenFooter from '../../../components/ScreenFooter';
import ScreenScrollView from '../../../components/ScreenScrollView';
import SectionHeader from '../../../components/SectionHeader';
import { useNow } from '../../../hooks/useNow';
import {
  getExtensionMinutes,
  isBooked,
  isDone,
  isInCodeGracePeriod,
  isRunning,
  isScheduled,
  isUpcoming,
  needsOutcome,
} from '../visitRules';
import ExtendButton from './ExtendButton';
import FailedWritePanel from './FailedWritePanel';
import OutcomeActions from './OutcomeActions';
import OutcomeSheet from './OutcomeSheet';
import ProspectCard from './ProspectCard';
import RemovalActions from './RemovalActions';
import VisitHeading from './VisitHeading';
import VisitPropertyCard from './VisitPropertyCard';

/** The footer holds the next step: the code until the visit ends, and then its outcome. */
export default function VisitDetails({ visit, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [isChoosingOutcome, setIsChoosingOutcome] = useState(false);

  const openAccessCode = () => navigation.navigate('AccessCode', { visitId: visit.id });
  const openOutcomeSheet = () => setIsChoosingOutcome(true);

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
        {isInCodeGracePeriod(visit, now) && (
          <Button
            label={t('visits.detail.showAccessCode')}
            icon="key-variant"
            variant="secondary"
            onPress={openAccessCode}
          />
        )}
        <ProspectCard visit={visit} />
        <VisitPropertyCard propertyId={visit.propertyId} />
        {(isUpcoming(visit, now) || isDone(visit)) && (
          <>
            <SectionHeader title={t('visits.outcome.title')} />
            <OutcomeActions visit={visit} now={now} onChooseOutcome={openOutcomeSheet} />
          </>
        )}
        {isBooked(visit) && <RemovalActions visit={visit} now={now} />}
      </ScreenScrollView>
      {isUpcoming(visit, now) && (
        <ScreenFooter>
          <Button
            label={t('visits.detail.getAccessCode')}
            icon="key-variant"
            variant={visit.failedWrite ? 'secondary' : 'primary'}
            onPress={openAccessCode}
          />
        </ScreenFooter>
      )}
      {needsOutcome(visit, now) && (
        <ScreenFooter>
          <OutcomeActions visit={visit} now={now} isPrimary onChooseOutcome={openOutcomeSheet} />
        </ScreenFooter>
      )}
      <OutcomeSheet
        visit={visit}
        isOpen={isChoosingOutcome && (isScheduled(visit) || isDone(visit))}
        onClose={() => setIsChoosingOutcome(false)}
      />
    </>
  );
}
