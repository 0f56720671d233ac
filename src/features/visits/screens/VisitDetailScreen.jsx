import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import Skeleton from '../../../components/Skeleton';
import SkeletonBlock from '../../../components/SkeletonBlock';
import SkeletonRows from '../../../components/SkeletonRows';
import MissingVisit from '../components/MissingVisit';
import VisitDetails from '../components/VisitDetails';
import { useVisit } from '../hooks/useVisit';

export default function VisitDetailScreen({ navigation, route }) {
  const { visitId } = route.params;
  const { t } = useTranslation();
  const visitQuery = useVisit(visitId);

  const editButton = (
    <IconButton
      icon="pencil-outline"
      label={t('visits.form.editTitle')}
      variant="onBrand"
      onPress={() => navigation.navigate('VisitForm', { visitId })}
    />
  );
  const skeleton = (
    <Skeleton>
      <SkeletonBlock className="h-4 w-2/5" />
      <SkeletonBlock className="h-8 w-3/5" />
      <SkeletonRows rowCount={2} leadingClassName="h-12 w-12" />
      <SkeletonRows rowCount={1} leadingClassName="h-14 w-14" />
    </Skeleton>
  );

  // A tapped reminder changes visitId on this screen. The key closes the previous visit's sheets.
  return (
    <Screen
      title={t('visits.detail.title')}
      trailing={visitQuery.data && editButton}
      updatedAt={visitQuery.dataUpdatedAt}
    >
      <QueryState query={visitQuery} errorTitle={t('visits.detail.loadFailed')} skeleton={skeleton}>
        {(visit) =>
          visit ? (
            <VisitDetails key={visitId} visit={visit} onRefresh={visitQuery.refetch} />
          ) : (
            <MissingVisit />
          )
        }
      </QueryState>
    </Screen>
  );
}
