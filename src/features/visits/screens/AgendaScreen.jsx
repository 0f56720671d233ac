import { useTranslation } from 'react-i18next';

import ProfileButton from '../../../components/ProfileButton';
import Screen from '../../../components/Screen';

export default function AgendaScreen() {
  const { t } = useTranslation();

  return <Screen title={t('visits.title')} leading={<ProfileButton />} />;
}
