import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import OperationsContact from '../../../components/OperationsContact';
import ProfileButton from '../../../components/ProfileButton';
import Screen from '../../../components/Screen';
import ScreenIntroduction from '../../../components/ScreenIntroduction';
import ScreenScrollView from '../../../components/ScreenScrollView';
import SectionHeader from '../../../components/SectionHeader';
import SectionState from '../../../components/SectionState';
import Skeleton from '../../../components/Skeleton';
import SkeletonBlock from '../../../components/SkeletonBlock';
import SkeletonRows from '../../../components/SkeletonRows';
import { useAgent } from '../../../hooks/useAgent';
import { getFirstName } from '../../../utils/text';
import { getApplicationStage, isActivationRequestDue } from '../applicationRules';
import ActivationRequest from '../components/ActivationRequest';
import StatusTimeline from '../components/StatusTimeline';
import TrainingSection from '../components/TrainingSection';
import { useTrainingModules } from '../hooks/useTrainingModules';

function Training({ modulesQuery }) {
  const { t } = useTranslation();
  const skeleton = (
    <Skeleton className="gap-3 pt-2">
      <SkeletonBlock className="h-6 w-24" />
      <SkeletonBlock className="h-1.5" />
      <SkeletonRows rowCount={4} />
    </Skeleton>
  );

  return (
    <SectionState
      query={modulesQuery}
      errorTitle={t('application.training.loadFailed')}
      skeleton={skeleton}
    >
      {(trainingModules) => <TrainingSection trainingModules={trainingModules} />}
    </SectionState>
  );
}

export default function ApplicationStatusScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { data: agent, dataUpdatedAt } = useAgent();
  const stage = getApplicationStage(agent);
  const isSuspended = stage === 'suspended';
  const isTrainee = agent.status === 'training';
  const modulesQuery = useTrainingModules({ enabled: isTrainee });
  const isRequestDue = modulesQuery.data && isActivationRequestDue(agent, modulesQuery.data);

  return (
    <Screen
      title={isSuspended ? t('application.suspendedTitle') : t('application.title')}
      leading={<ProfileButton />}
      updatedAt={dataUpdatedAt}
    >
      <ScreenScrollView onRefresh={() => queryClient.invalidateQueries()}>
        <ScreenIntroduction
          title={t(`application.stages.${stage}.heading`, { name: getFirstName(agent.fullName) })}
          message={t(
            isRequestDue ? 'application.activation.due' : `application.stages.${stage}.message`,
          )}
        />
        {stage === 'rejected' && (
          <Notice
            tone="danger"
            title={t('application.rejectionReason')}
            message={agent.rejectionReason}
          />
        )}
        {isSuspended && (
          <>
            <OperationsContact />
            <SectionHeader title={t('application.history')} />
          </>
        )}
        <StatusTimeline agent={agent} />
        {isRequestDue && <ActivationRequest />}
        {isTrainee && <Training modulesQuery={modulesQuery} />}
        {!isSuspended && <OperationsContact />}
      </ScreenScrollView>
    </Screen>
  );
}
