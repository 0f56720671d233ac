import { useTranslation } from 'react-i18next';

import ProfileButton from '../../../components/ProfileButton';
import Screen from '../../../components/Screen';

export default function HomeScreen() {
  const { t } = useTranslation();

  return <Screen title={t('home.title')} leading={<ProfileButton />} />;
}
