import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import ScreenFooter from '../../../components/ScreenFooter';
import ServerPage from '../../../components/ServerPage';
import { useServerPage } from '../../../hooks/useServerPage';
import { formatDate } from '../../../utils/dateFormat';
import { useCompleteModule } from '../hooks/useCompleteModule';

/** A module's page. Completing it opens `nextModule`, or returns to the list if there is none. */
export default function Lesson({ trainingModule, nextModule }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, bodyUrl, completedAt } = trainingModule;
  const isPageLoaded = useServerPage(bodyUrl).data !== undefined;
  const completeMutation = useCompleteModule(trainingModule);

  function leaveLesson() {
    if (nextModule) navigation.replace('Lesson', { moduleId: nextModule.id });
    else navigation.goBack();
  }

  return (
    <>
      <ServerPage path={bodyUrl} label={title} />
      {isPageLoaded && (
        <ScreenFooter>
          {completedAt ? (
            <Notice
              tone="success"
              message={t('application.training.completedOn', {
                date: formatDate(completedAt, 'fullDate'),
              })}
            />
          ) : (
            <Button
              label={t('application.training.markComplete')}
              icon="check"
              isBusy={completeMutation.isPending}
              onPress={() => completeMutation.mutate(undefined, { onSuccess: leaveLesson })}
            />
          )}
          {completedAt && nextModule && (
            <Button label={t('application.training.nextModule')} onPress={leaveLesson} />
          )}
        </ScreenFooter>
      )}
    </>
  );
}
