import { useTranslation } from 'react-i18next';

import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import { findNextModule } from '../applicationRules';
import Lesson from '../components/Lesson';
import { useTrainingModules } from '../hooks/useTrainingModules';

export default function LessonScreen({ route }) {
  const { t } = useTranslation();
  const { moduleId } = route.params;
  const modulesQuery = useTrainingModules();
  const trainingModules = modulesQuery.data;

  if (!trainingModules) {
    return (
      <Screen title={t('application.training.title')}>
        <QueryState
          query={modulesQuery}
          errorTitle={t('application.training.loadFailed')}
          skeleton={null}
        />
      </Screen>
    );
  }

  const moduleIndex = trainingModules.findIndex(({ id }) => id === moduleId);
  const title = t('application.training.lessonTitle', {
    moduleNumber: moduleIndex + 1,
    moduleCount: trainingModules.length,
  });

  return (
    <Screen title={title}>
      <Lesson
        trainingModule={trainingModules[moduleIndex]}
        nextModule={findNextModule(trainingModules, moduleId)}
      />
    </Screen>
  );
}
