import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../utils/errorMessage';
import EmptyState from './EmptyState';
import ScreenScrollView from './ScreenScrollView';

/**
 * Renders `children(query.data)` whenever there is data, also after a failed refetch. Without data
 * it fills the screen with the offline state, the error state or `skeleton`.
 */
export default function QueryState({ query, errorTitle, skeleton, children }) {
  const { t } = useTranslation();

  if (query.data !== undefined) return children(query.data);

  if (query.isPaused) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title={t('common.offlineTitle')}
          message={t('errors.network_error')}
        />
      </ScreenScrollView>
    );
  }

  if (query.isError) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={errorTitle}
          message={getErrorMessage(query.error)}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: () => query.refetch() }}
        />
      </ScreenScrollView>
    );
  }

  return skeleton;
}
