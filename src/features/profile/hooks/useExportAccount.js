import { useMutation } from '@tanstack/react-query';
import { formatISO } from 'date-fns/formatISO';
import { useTranslation } from 'react-i18next';

import { useNativeModules } from '../../../contexts/NativeModulesContext';
import { fetchAccountExport } from '../../../services/privacyService';
import { getNow } from '../../../stores/clockStore';
import { getErrorMessage } from '../../../utils/errorMessage';
import { showErrorToast } from '../../../utils/toast';

export function useExportAccount() {
  const { t } = useTranslation();
  const { files } = useNativeModules();

  async function shareAccountExport() {
    const accountExport = await fetchAccountExport();
    await files.shareFile({
      fileName: `doorfolio-data-${formatISO(getNow(), { representation: 'date' })}.json`,
      content: JSON.stringify(accountExport, null, 2),
      mimeType: 'application/json',
    });
  }

  return useMutation({
    mutationFn: shareAccountExport,
    onError: (error) => showErrorToast(t('profile.privacy.exportFailed'), getErrorMessage(error)),
  });
}
