import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../../components/ConfirmSheet';
import ErrorNotice from '../../../components/ErrorNotice';
import RowGroup from '../../../components/RowGroup';
import { showSuccessToast } from '../../../utils/toast';
import { useRevokeSession } from '../hooks/useSessions';
import SessionRow from './SessionRow';

export default function SessionList({ sessions }) {
  const { t } = useTranslation();
  const revokeMutation = useRevokeSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // It outlives isSheetOpen, so the sheet keeps its text while it closes.
  const [selectedSession, setSelectedSession] = useState(null);

  function openSheet(session) {
    revokeMutation.reset();
    setSelectedSession(session);
    setIsSheetOpen(true);
  }

  function handleRevoked() {
    setIsSheetOpen(false);
    showSuccessToast(t('profile.security.phoneSignedOut'), selectedSession.deviceName);
  }

  return (
    <>
      <RowGroup>
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} onSignOut={openSheet} />
        ))}
      </RowGroup>
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('profile.security.signOutTitle', { deviceName: selectedSession?.deviceName })}
        message={t('profile.security.signOutMessage')}
        confirmLabel={t('profile.security.signOutConfirm')}
        isDestructive
        isBusy={revokeMutation.isPending}
        onConfirm={() => revokeMutation.mutate(selectedSession.id, { onSuccess: handleRevoked })}
        onClose={() => setIsSheetOpen(false)}
      >
        <ErrorNotice error={revokeMutation.error} />
      </ConfirmSheet>
    </>
  );
}
