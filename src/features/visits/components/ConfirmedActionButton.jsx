import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import { useVisitMutation } from '../hooks/useVisitMutation';

/** A button that asks before `runAction(visitActions)`. Its texts are under `textKey`. */
export default function ConfirmedActionButton({ visit, textKey, runAction, ...buttonProps }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useVisitMutation(runAction, t(`${textKey}.done`));

  const closeSheet = () => setIsConfirming(false);

  return (
    <>
      <Button
        label={t(`${textKey}.action`)}
        onPress={() => setIsConfirming(true)}
        {...buttonProps}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`, { name: visit.prospectName })}
        confirmLabel={t(`${textKey}.confirm`)}
        cancelLabel={t(`${textKey}.keep`)}
        isDestructive
        isBusy={mutation.isPending}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}
