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

  return (
    <Screen title={t('application.training.lesson')}>
      <QueryState query={modulesQuery} skeleton={null}>
        {(trainingModules) => (
          <Lesson
            trainingModule={trainingModules.find(({ id }) => id === moduleId)}
            nextModule={findNextModule(trainingModules, moduleId)}
          />
        )}
      </QueryState>
    </Screen>
  );
}
