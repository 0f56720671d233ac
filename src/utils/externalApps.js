import { Linking, Platform } from 'react-native';

import i18n from '../config/i18n';
import { formatPhone } from './phone';
import { showErrorToast } from './toast';

// Opening fails on a device without a dialer or mail app; the toast then shows the recipient.
async function openExternalApp(url, recipient) {
  try {
    await Linking.openURL(url);
  } catch {
    showErrorToast(i18n.t('common.noExternalApp'), recipient);
  }
}

export function openLink(url) {
  return openExternalApp(url, url);
}

export function callPhone(phone) {
  return openExternalApp(`tel:${phone.replaceAll(' ', '')}`, formatPhone(phone));
}

export function composeSms(phone, body) {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  const url = `sms:${phone}${separator}body=${encodeURIComponent(body)}`;
  return openExternalApp(url, formatPhone(phone));
}

export function composeEmail(email, { subject = '', body = '' } = {}) {
  const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
  return openExternalApp(`mailto:${email}?${query}`, email);
}
