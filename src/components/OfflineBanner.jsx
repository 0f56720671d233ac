import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useIsOnline';
import { formatDate, formatTime } from '../utils/dateFormat';
import Icon from './Icon';
import LiveRegion from './LiveRegion';
import Text from './Text';

/** `updatedAt` is the `dataUpdatedAt` of the screen's query: 0 until it has data. */
export default function OfflineBanner({ updatedAt = 0 }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) return null;

  const lastUpdatedText = isToday(updatedAt)
    ? t('common.lastUpdatedAt', { time: formatTime(updatedAt) })
    : t('common.lastUpdatedOn', { date: formatDate(updatedAt, 'dayMonth') });

  return (
    <LiveRegion className="flex-row items-center gap-2 bg-warning-fill px-4 py-2">
      <Icon name="cloud-off-outline" size={18} color="warning" />
      <Text variant="caption" color="warning" className="flex-1">
        <Text variant="label" color="warning">
          {t('common.offlineBanner')}
        </Text>
        {updatedAt > 0 && ` ${lastUpdatedText}`}
      </Text>
    </LiveRegion>
  );
}
