import { useTranslation } from 'react-i18next';

import ProgressBar from '../../../components/ProgressBar';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import Text from '../../../components/Text';
import { getTrainingProgress } from '../applicationRules';
import TrainingModuleRow from './TrainingModuleRow';

export default function TrainingSection({ trainingModules }) {
  const { t } = useTranslation();
  const progress = getTrainingProgress(trainingModules);

  if (trainingModules.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('application.training.title')}
        trailing={
          <Text variant="label" color="link" isTabular>
            {t('application.training.progress', progress)}
          </Text>
        }
      />
      <ProgressBar
        label={t('application.training.progressLabel')}
        value={progress.completedCount}
        max={progress.moduleCount}
      />
      <RowGroup>
        {trainingModules.map((trainingModule, index) => (
          <TrainingModuleRow
            key={trainingModule.id}
            trainingModule={trainingModule}
            moduleNumber={index + 1}
          />
        ))}
      </RowGroup>
    </>
  );
}
