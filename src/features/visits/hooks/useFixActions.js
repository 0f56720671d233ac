import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useVisitMutation } from './useVisitMutation';

/** Returns the handler of each name that getFixName returns for the visit's failed write. */
export function useFixActions(visit) {
  const { failedWrite } = visit;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const returnsToAgenda = useRoute().name === 'Agenda';

  const retryMutation = useVisitMutation(
    (actions) => actions.retryFailedWrite(failedWrite),
    t('visits.form.saved'),
  );
  const notesMutation = useVisitMutation(
    (actions) => actions.correctFailedWrite(failedWrite, { notes: visit.queuedFields.notes }),
    t('visits.form.notesSaved'),
  );

  function openForm() {
    navigation.navigate('VisitForm', { visitId: visit.id, returnsToAgenda });
  }

  return {
    changeTime: openForm,
    changeProperty: openForm,
    bookAgain: openForm,
    edit: openForm,
    applyAgain: () => retryMutation.mutate(),
    keepNotes: () => notesMutation.mutate(),
  };
}
