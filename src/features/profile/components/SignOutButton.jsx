import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import Notice from '../../../components/Notice';
import { useVisitWrites } from '../../visits/hooks/useVisitWrites';
import { signOut } from '../signOut';

export default function SignOutButton() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unsentCount = useVisitWrites().length;

  return (
    <>
      <Button
        label={t('profile.signOut.action')}
        icon="logout"
        variant="secondary"
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirmLabel={unsentCount > 0 ? t('profile.signOut.discard') : t('profile.signOut.action')}
        cancelLabel={t('profile.signOut.cancel')}
        isDestructive
        onConfirm={signOut}
        onClose={() => setIsSheetOpen(false)}
      >
        {unsentCount > 0 && (
          <Notice
            tone="warning"
            title={t('profile.signOut.unsentTitle', { count: unsentCount })}
            message={t('profile.signOut.unsentMessage', { count: unsentCount })}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
