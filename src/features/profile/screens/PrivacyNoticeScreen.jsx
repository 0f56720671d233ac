import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Screen from '../../../components/Screen';
import ServerPage from '../../../components/ServerPage';

export default function PrivacyNoticeScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Screen title={t('profile.privacy.noticeTitle')}>
      <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
        <ServerPage path="/privacy" label={t('profile.privacy.notice')} />
      </View>
    </Screen>
  );
}
