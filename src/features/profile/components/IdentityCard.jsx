import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import Pill from '../../../components/Pill';
import Text from '../../../components/Text';

const STATUS_TONES = {
  applied: 'info',
  evaluating: 'info',
  training: 'highlight',
  active: 'success',
  suspended: 'danger',
  rejected: 'danger',
};

export default function IdentityCard({ agent }) {
  const { t } = useTranslation();

  return (
    <Card className="flex-row items-center gap-3 p-4">
      <Avatar name={agent.fullName} size="large" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          <Text variant="heading">{agent.fullName}</Text>
          <Text variant="caption" color="secondary">
            {agent.city}
          </Text>
        </View>
        <Pill label={t(`profile.statuses.${agent.status}`)} tone={STATUS_TONES[agent.status]} />
      </View>
    </Card>
  );
}
