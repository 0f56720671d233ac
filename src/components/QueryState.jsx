import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../utils/errorMessage';
import EmptyState from './EmptyState';

/**
 * Renders `children(query.data)` whenever there is data, also after a failed refetch. Without data
 * it renders the offline state, the error state or `skeleton`.
 */
export default function QueryState({ query, skeleton, children }) {
  const { t } = useTranslation();

  if (query.data !== undefined) return children(query.data);

  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t('common.offlineTitle')}
        message={t('errors.network_error')}
      />
    );
  }

  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.loadFailedTitle')}
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => query.refetch() }}
      />
    );
  }

  return skeleton;
}
