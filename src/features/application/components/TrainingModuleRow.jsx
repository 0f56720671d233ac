import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';
import RowWithAction from '../../../components/RowWithAction';
import Text from '../../../components/Text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { formatDate } from '../../../utils/dateFormat';
import { useCompleteModule } from '../hooks/useCompleteModule';

export default function TrainingModuleRow({ trainingModule, moduleNumber }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const completeMutation = useCompleteModule(trainingModule);
  const { id: moduleId, title, completedAt } = trainingModule;
  const openLesson = () => navigation.navigate('Lesson', { moduleId });

  if (completedAt) {
    return (
      <Row
        leading={!isNarrow && <IconTile icon="check" tone="success" />}
        title={title}
        subtitle={t('application.training.completedOn', {
          date: formatDate(completedAt, 'fullDate'),
        })}
        onPress={openLesson}
      />
    );
  }

  return (
    <RowWithAction
      leading={!isNarrow && <IconTile icon="book-open-page-variant-outline" />}
      title={title}
      onPress={openLesson}
      action={{
        label: t('application.training.markComplete'),
        accessibleLabel: t('application.training.markModuleComplete', { title }),
        isBusy: completeMutation.isPending,
        onPress: () => completeMutation.mutate(),
      }}
    >
      <Text variant="caption" color="link" className="underline">
        {t('application.training.module', { moduleNumber })}
      </Text>
    </RowWithAction>
  );
}
