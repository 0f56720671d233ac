import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import welcomePhoto from '../../../../assets/images/welcome.webp';
import ProgressBar from '../../../components/ProgressBar';
import RowGroup from '../../../components/RowGroup';
import Text from '../../../components/Text';
import { useAgent } from '../../../hooks/useAgent';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { isActiveAssignment } from '../../assignments/assignmentRules';
import { useAssignments } from '../../assignments/hooks/useAssignments';
import PayoutRates from '../../earnings/components/PayoutRates';
import { useVisits } from '../../visits/hooks/useVisits';
import { listFirstSteps } from '../homeRules';
import FailedVisits from './FailedVisits';
import Stats from './Stats';
import StepRow from './StepRow';

/** Home for a partner who has not booked a visit yet. */
export default function FirstSteps({ now }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { data: agent } = useAgent();
  const { data: assignments = [] } = useAssignments();
  const { data: visits = [] } = useVisits();
  const steps = listFirstSteps(agent, assignments);
  const doneCount = steps.filter((step) => step.isDone).length;

  return (
    <>
      <FailedVisits visits={visits} />
      <RowGroup>
        {!isNarrow && <Image source={welcomePhoto} accessibilityLabel="" className="h-32 w-full" />}
        <View className="gap-1 p-4">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text role="heading" aria-level={2} variant="title">
              {t('home.firstSteps.title')}
            </Text>
            {doneCount > 0 && (
              <Text variant="label" color="link">
                {t('home.firstSteps.progress', { doneCount, stepCount: steps.length })}
              </Text>
            )}
          </View>
          <Text color="secondary" className="mb-2">
            {t('home.firstSteps.message')}
          </Text>
          <ProgressBar label={t('home.firstSteps.title')} value={doneCount} max={steps.length} />
        </View>
        {steps.map((step) => (
          <StepRow key={step.name} {...step} />
        ))}
      </RowGroup>
      {assignments.some(isActiveAssignment) && <Stats now={now} />}
      <PayoutRates />
    </>
  );
}
