import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import Notice from '../../../../components/Notice';
import { useThemeColors } from '../../../../styles/theme';

/** The end of the list while the infinite `query` has another page. */
export default function NextPageStatus({ query }) {
  const { t } = useTranslation();
  const colors = useThemeColors();

  if (!query.hasNextPage) return null;

  if (query.isPaused) {
    return <Notice tone="warning" icon="cloud-off-outline" message={t('errors.network_error')} />;
  }

  if (query.isError && !query.isFetching) {
    return (
      <Notice
        tone="danger"
        message={t('properties.portfolio.nextPageFailed')}
        action={{ label: t('common.retry'), onPress: () => query.fetchNextPage() }}
      />
    );
  }

  return (
    <ActivityIndicator
      aria-label={t('properties.portfolio.loadingMore')}
      color={colors.link}
      className="py-3"
    />
  );
}
