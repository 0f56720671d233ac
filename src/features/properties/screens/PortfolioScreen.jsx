import { useTranslation } from 'react-i18next';

import ProfileButton from '../../../components/ProfileButton';
import Screen from '../../../components/Screen';

export default function PortfolioScreen() {
  const { t } = useTranslation();

  return <Screen title={t('properties.title')} leading={<ProfileButton />} />;
}
