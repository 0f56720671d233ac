import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { showErrorToast } from '../../../utils/toast';
import { useVisitMutation } from '../hooks/useVisitMutation';
import { useVisits } from '../hooks/useVisits';
import { findOverlappingVisit } from '../scheduleRules';
import { getExtensionMinutes } from '../visitRules';
import { getOverlapMessage } from '../visitText';

export default function ExtendButton({ visit }) {
  const { t } = useTranslation();
  const { data: visits = [] } = useVisits();
  const extendMutation = useVisitMutation(
    (actions, durationMin) => actions.updateVisit(visit, { durationMin }),
    t('visits.detail.extended'),
  );
  const minutes = getExtensionMinutes(visit);

  function extendVisit() {
    const durationMin = visit.durationMin + minutes;
    const overlappingVisit = findOverlappingVisit(visits, { ...visit, durationMin });
    if (overlappingVisit) {
      showErrorToast(t('visits.detail.extendBlocked'), getOverlapMessage(overlappingVisit));
    } else {
      extendMutation.mutate(durationMin);
    }
  }

  return (
    <Button
      label={t('visits.detail.extend', { count: minutes })}
      icon="clock-plus-outline"
      variant="secondary"
      isBusy={extendMutation.isPending}
      onPress={extendVisit}
    />
  );
}
