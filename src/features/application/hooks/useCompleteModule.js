import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { accountKeys } from '../../../config/queryKeys';
import { completeTrainingModule } from '../../../services/trainingService';
import { getErrorMessage } from '../../../utils/errorMessage';
import { showErrorToast, showSuccessToast } from '../../../utils/toast';

export function useCompleteModule({ id: moduleId, title }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const queryKey = accountKeys.trainingModules();

  return useMutation({
    mutationFn: () => completeTrainingModule(moduleId),
    async onSuccess({ completedAt }) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (trainingModules) =>
        trainingModules.map((item) => (item.id === moduleId ? { ...item, completedAt } : item)),
      );
      showSuccessToast(t('application.training.moduleCompleted'), title);
    },
    onError: (error) =>
      showErrorToast(t('application.training.completionFailed'), getErrorMessage(error)),
  });
}
