import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';

export default function NoVisitCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card className="pb-4 pt-1">
      <Row
        leading={<IconTile icon="calendar-blank-outline" tone="success" />}
        title={t('visits.agenda.emptyTitle')}
        subtitle={t('visits.agenda.emptyMessage')}
      />
      <Button
        label={t('visits.newVisit')}
        icon="plus"
        className="mx-4"
        onPress={() => navigation.navigate('VisitForm')}
      />
    </Card>
  );
}
