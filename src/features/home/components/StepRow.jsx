import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';

const STEPS = {
  payoutAccount: { icon: 'bank-outline', tone: 'warning', routeName: 'PayoutAccount' },
  property: { icon: 'home-search-outline', tone: 'info', routeName: 'Portfolio' },
  visit: { icon: 'calendar-plus', tone: 'highlight', routeName: 'VisitForm' },
};

/** A setup step. Until it is done, it opens the screen that completes it. */
export default function StepRow({ name, isDone = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone, routeName } = STEPS[name];
  const title = t(`home.firstSteps.${name}.title`);

  if (isDone) {
    return (
      <Row
        accessible
        leading={<IconTile icon="check-bold" tone="success" />}
        title={title}
        subtitle={t('home.firstSteps.done')}
      />
    );
  }

  return (
    <Row
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={t(`home.firstSteps.${name}.message`)}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}
