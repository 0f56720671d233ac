import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import Skeleton from '../../../components/Skeleton';
import SkeletonBlock from '../../../components/SkeletonBlock';

/** The screen for a `propertyQuery` without a property: loading, offline, failed or not found. */
export default function PropertyPlaceholder({ propertyQuery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const skeleton = (
    <Skeleton>
      <SkeletonBlock className="h-48" />
      <SkeletonBlock className="h-7 w-4/5" />
      <SkeletonBlock className="h-4 w-2/5" />
      <SkeletonBlock className="h-20" />
      <SkeletonBlock className="h-40" />
    </Skeleton>
  );

  return (
    <Screen title={t('properties.detail.title')}>
      <QueryState
        query={propertyQuery}
        errorTitle={t('properties.detail.loadFailed')}
        skeleton={skeleton}
      >
        {() => (
          <EmptyState
            icon="home-search-outline"
            tone="neutral"
            title={t('properties.detail.notFound')}
            message={t('properties.detail.notFoundMessage')}
            action={{ label: t('properties.detail.goBack'), onPress: () => navigation.goBack() }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
