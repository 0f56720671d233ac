import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { partnerKeys } from '../../../config/queryKeys';
import { createAssignment } from '../../../services/assignmentService';
import { showSuccessToast } from '../../../utils/toast';
import { cacheReservation, cacheTakenProperty } from '../propertyCache';

export function useReserveProperty(property) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => createAssignment(property.id),
    onSuccess(assignment) {
      cacheReservation(queryClient, assignment);
      showSuccessToast(
        t('properties.reserve.successTitle'),
        t('properties.reserve.successMessage'),
      );
    },
    onError(error) {
      if (error.code === 'property_taken') cacheTakenProperty(queryClient, property);
    },
    // Also after a failure: the reservation may have succeeded although its response was lost.
    onSettled() {
      queryClient.invalidateQueries({ queryKey: partnerKeys.properties() });
      queryClient.invalidateQueries({ queryKey: partnerKeys.assignments() });
    },
  });
}
