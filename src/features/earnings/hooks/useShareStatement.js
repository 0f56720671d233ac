import { useMutation } from '@tanstack/react-query';

import { useNativeModules } from '../../../contexts/NativeModulesContext';
import { fetchPayoutStatement } from '../../../services/payoutService';
import { getDeviceLocale } from '../../../utils/locale';

/** A mutation that downloads the statement of a year and opens the share sheet. */
export function useShareStatement() {
  const { files } = useNativeModules();

  async function shareStatement(year) {
    const content = await fetchPayoutStatement(year, getDeviceLocale().decimalSeparator);
    await files.shareFile({
      fileName: `doorfolio-statement-${year}.csv`,
      content,
      mimeType: 'text/csv',
    });
  }

  return useMutation({ mutationFn: shareStatement });
}
