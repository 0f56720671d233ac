import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';
import { isVisitableAssignment } from '../../assignments/assignmentRules';
import { useAssignments } from '../../assignments/hooks/useAssignments';

const BOOK_STEP = {
  messageKey: 'visits.agenda.emptyMessage',
  labelKey: 'visits.newVisit',
  icon: 'plus',
  routeName: 'VisitForm',
};
const RESERVE_STEP = {
  messageKey: 'home.nextVisit.noProperty',
  labelKey: 'assignments.browsePortfolio',
  icon: 'home-search-outline',
  routeName: 'Portfolio',
};

export default function NoVisitCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: assignments } = useAssignments();
  const needsProperty = assignments && !assignments.some(isVisitableAssignment);
  const step = needsProperty ? RESERVE_STEP : BOOK_STEP;

  return (
    <Card className="pb-4 pt-1">
      <Row
        leading={<IconTile icon="calendar-blank-outline" tone="success" />}
        title={t('visits.agenda.emptyTitle')}
        subtitle={t(step.messageKey)}
      />
      <Button
        label={t(step.labelKey)}
        icon={step.icon}
        className="mx-4"
        onPress={() => navigation.navigate(step.routeName)}
      />
    </Card>
  );
}
