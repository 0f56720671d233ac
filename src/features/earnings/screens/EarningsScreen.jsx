import { useTranslation } from 'react-i18next';

import ProfileButton from '../../../components/ProfileButton';
import Screen from '../../../components/Screen';

export default function EarningsScreen() {
  const { t } = useTranslation();

  return <Screen title={t('earnings.title')} leading={<ProfileButton />} />;
}
