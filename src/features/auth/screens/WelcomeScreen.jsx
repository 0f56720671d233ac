import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { useSessionStore } from '../../../stores/sessionStore';
import BrandPanel from '../components/BrandPanel';

export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const endReason = useSessionStore((state) => state.endReason);

  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
      <BrandPanel />
      <View className="gap-3 px-6 pb-3 pt-5">
        {endReason === 'expired' && <Notice message={t('auth.welcome.sessionExpired')} />}
        {endReason === 'account_deleted' && (
          <Notice tone="success" message={t('auth.welcome.accountDeleted')} />
        )}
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
