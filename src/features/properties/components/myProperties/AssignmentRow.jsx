import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Photo from '../../../../components/Photo';
import Pill from '../../../../components/Pill';
import Row from '../../../../components/Row';
import { useIsNarrow } from '../../../../hooks/useIsNarrow';
import { formatAmount } from '../../../../utils/numberFormat';
import { describeAssignment } from '../../assignmentFormat';
import StatePill from '../StatePill';

function GroupPill({ groupName, entry: { assignment, upcomingVisits } }) {
  const { t } = useTranslation();

  if (groupName === 'visiting') {
    const label = t('assignments.row.upcomingVisits', { count: upcomingVisits.length });
    return <Pill label={label} tone="highlight" />;
  }
  if (groupName === 'leased') {
    const amount = formatAmount(assignment.monthlyCommission, assignment.currency);
    return <Pill label={t('assignments.row.commission', { amount })} tone="success" />;
  }
  return <StatePill state={assignment.state} />;
}

export default function AssignmentRow({ groupName, entry, now }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { property } = entry.assignment;

  return (
    <Row
      leading={
        <Photo
          path={property.images[0]?.thumbnailUrl}
          className={`rounded-control ${isNarrow ? 'h-12 w-12 self-start' : 'h-[68px] w-[68px]'}`}
        />
      }
      title={property.addressLine}
      subtitle={describeAssignment(groupName, entry, now)}
      onPress={() => navigation.navigate('PropertyDetail', { propertyId: property.id })}
    >
      <View className="mt-1.5 items-start">
        <GroupPill groupName={groupName} entry={entry} />
      </View>
    </Row>
  );
}
