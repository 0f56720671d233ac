import get from 'lodash/get';
import set from 'lodash/set';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAgent } from '../../../hooks/useAgent';
import { getErrorMessage } from '../../../utils/errorMessage';
import { showErrorToast } from '../../../utils/toast';
import { useUpdateAgent } from './useUpdateAgent';

/**
 * Returns `[value, saveValue]` for the agent's field at `path`, such as
 * 'notificationPreferences.payouts'. The new value shows at once, and reverts if the save fails.
 */
export function useAgentSetting(path) {
  const { t } = useTranslation();
  const { data: agent } = useAgent();
  // Mutation state updates a tick late, and a native Switch reverts unless `value` follows at once.
  const [pendingValue, setPendingValue] = useState(null);
  const updateMutation = useUpdateAgent({
    onError: (error) => showErrorToast(t('profile.settingNotSaved'), getErrorMessage(error)),
  });

  function saveValue(value) {
    setPendingValue(value);
    updateMutation.mutate(set({}, path, value), { onSettled: () => setPendingValue(null) });
  }

  return [pendingValue ?? get(agent, path), saveValue];
}
