import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { useSessionStore } from '../../../stores/sessionStore';
import BrandPanel from '../components/BrandPanel';

const END_REASON_NOTICES = {
  expired: { tone: 'info', messageKey: 'auth.welcome.sessionExpired' },
  account_deleted: { tone: 'success', messageKey: 'auth.welcome.accountDeleted' },
};

export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const endReason = useSessionStore((state) => state.endReason);
  const notice = END_REASON_NOTICES[endReason];

  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
      <BrandPanel hasNotice={Boolean(notice)} />
      <View className="gap-3 px-6 pb-3 pt-5">
        {notice && <Notice tone={notice.tone} message={t(notice.messageKey)} />}
        <Button label={t('auth.signIn.title')} onPress={() => navigation.navigate('SignIn')} />
        <Button
          label={t('auth.welcome.createAccount')}
          variant="secondary"
          onPress={() => navigation.navigate('CreateAccount')}
        />
      </View>
    </View>
  );
}
