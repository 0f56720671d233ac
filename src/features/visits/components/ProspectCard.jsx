import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import { callPhone } from '../../../utils/externalApps';
import { formatPhone } from '../../../utils/phone';
import { useBookAgain } from '../hooks/useBookAgain';
import MessageSheet from './MessageSheet';

function ActionTile({ icon, label, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="flex-1 items-center gap-1 rounded-control bg-muted py-2.5 active:opacity-70"
    >
      <Icon name={icon} color="link" />
      <Text variant="pill" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

export default function ProspectCard({ visit }) {
  const { prospectName, prospectPhone } = visit;
  const { t } = useTranslation();
  const bookAgain = useBookAgain(visit);
  const [isMessageSheetOpen, setIsMessageSheetOpen] = useState(false);

  return (
    <Card className="gap-3.5 p-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={prospectName} tone="highlight" />
        <View className="flex-1">
          <Text variant="control">{prospectName}</Text>
          <Text variant="detail" color="secondary" selectable>
            {formatPhone(prospectPhone)}
          </Text>
        </View>
      </View>
      <View className="flex-row gap-2">
        <ActionTile
          icon="phone-outline"
          label={t('visits.detail.call')}
          onPress={() => callPhone(prospectPhone)}
        />
        <ActionTile
          icon="message-text-outline"
          label={t('visits.detail.message')}
          onPress={() => setIsMessageSheetOpen(true)}
        />
        <ActionTile icon="calendar-plus" label={t('visits.detail.bookAgain')} onPress={bookAgain} />
      </View>
      {Boolean(visit.notes) && (
        <Text variant="detail" color="secondary" selectable>
          {visit.notes}
        </Text>
      )}
      <MessageSheet
        visit={visit}
        isOpen={isMessageSheetOpen}
        onClose={() => setIsMessageSheetOpen(false)}
      />
    </Card>
  );
}
