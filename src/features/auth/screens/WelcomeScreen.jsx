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
  const hasSessionExpired = useSessionStore((state) => state.endReason === 'expired');

  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
      <BrandPanel />
      <View className="gap-3 px-6 pb-3 pt-5">
        {hasSessionExpired && <Notice message={t('auth.welcome.sessionExpired')} />}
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
