import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { partnerKeys } from '../config/queryKeys';
import { useNativeModules } from '../contexts/NativeModulesContext';
import { eraseAllAccessCodes } from '../features/accessCodes/accessCodeStore';
import { cancelReminders } from '../features/notifications/reminders/reminderSchedule';
import { eraseWrites } from '../features/visits/queue/queueStore';
import { useSessionStore } from '../stores/sessionStore';

/** Erases partner data on suspension and when the session ends. Only sign-out erases the queue. */
export function useAccountDataCleanup({ isSuspended }) {
  const queryClient = useQueryClient();
  const { files, notifications } = useNativeModules();

  const erasePartnerData = useEffectEvent(() => {
    eraseAllAccessCodes();
    cancelReminders(notifications);
    queryClient.removeQueries({ queryKey: partnerKeys.all() });
  });

  useEffect(() => {
    if (isSuspended) erasePartnerData();
  }, [isSuspended]);

  useEffect(() => {
    return useSessionStore.subscribe((session, previousSession) => {
      if (session.accountId === previousSession.accountId) return;
      erasePartnerData();
      if (session.endReason === 'signed_out') eraseWrites(previousSession.accountId);
      files.deleteSharedFiles();
    });
  }, [files]);
}
