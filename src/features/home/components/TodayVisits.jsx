import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import LinkButton from '../../../components/LinkButton';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import VisitRow from '../../visits/components/VisitRow';
import { groupTodayVisits } from '../homeRules';

export default function TodayVisits({ visits, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const agendaLink = (
    <LinkButton
      label={t('home.today.openAgenda')}
      onPress={() => navigation.navigate('Agenda', { date: undefined })}
    />
  );

  return Object.entries(groupTodayVisits(visits, now))
    .filter(([, groupVisits]) => groupVisits.length > 0)
    .map(([groupName, groupVisits], groupIndex) => (
      <Fragment key={groupName}>
        <SectionHeader
          title={t(`home.today.${groupName}`)}
          trailing={groupIndex === 0 && agendaLink}
        />
        <RowGroup>
          {groupVisits.map((visit) => (
            <VisitRow key={visit.id} visit={visit} />
          ))}
        </RowGroup>
      </Fragment>
    ));
}
