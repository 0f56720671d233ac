import { setStringAsync } from 'expo-clipboard';

import i18n from '../../config/i18n';
import { showSuccessToast } from '../../utils/toast';

export async function copyAddress(property) {
  const address = `${property.addressLine}, ${property.city}`;
  await setStringAsync(address);
  showSuccessToast(i18n.t('properties.detail.addressCopied'), address);
}
