import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../../../components/Card';
import LinkButton from '../../../../components/LinkButton';
import Pill from '../../../../components/Pill';
import ProgressBar from '../../../../components/ProgressBar';
import Text from '../../../../components/Text';
import { useAssignmentQuota } from '../../../assignments/hooks/useAssignmentQuota';

export default function QuotaCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const quota = useAssignmentQuota();

  if (!quota) return null;

  const label = t('assignments.quota', quota);

  return (
    <Card className="gap-2.5 p-4">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="strong" className="shrink">
          {label}
        </Text>
        {quota.isReached ? (
          <Pill label={t('assignments.limitReached')} tone="warning" />
        ) : (
          <LinkButton
            label={t('assignments.findMore')}
            onPress={() => navigation.navigate('Portfolio')}
          />
        )}
      </View>
      <ProgressBar
        label={label}
        value={Math.min(quota.activeCount, quota.limit)}
        max={quota.limit}
      />
    </Card>
  );
}
