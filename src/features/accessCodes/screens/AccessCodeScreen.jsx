import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BackButton from '../../../components/BackButton';
import BrandGradient from '../../../components/BrandGradient';
import Header from '../../../components/Header';
import SectionState from '../../../components/SectionState';
import MissingVisit from '../../visits/components/MissingVisit';
import { useVisit } from '../../visits/hooks/useVisit';
import CodePanel from '../components/CodePanel';
import CodeSkeleton from '../components/CodeSkeleton';
import VisitAccess from '../components/VisitAccess';

export default function AccessCodeScreen({ route }) {
  const { visitId } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const visitQuery = useVisit(visitId);

  // Deactivation rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <BrandGradient className="flex-1">
      <Header title={t('accessCodes.title')} leading={<BackButton isClose />} isTransparent />
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <View className="px-4 pb-4">
          {visitQuery.data ? (
            <VisitAccess key={visitId} visit={visitQuery.data} />
          ) : (
            <CodePanel>
              <SectionState
                query={visitQuery}
                errorTitle={t('visits.detail.loadFailed')}
                skeleton={<CodeSkeleton />}
              >
                {() => <MissingVisit />}
              </SectionState>
            </CodePanel>
          )}
        </View>
      </ScrollView>
    </BrandGradient>
  );
}
