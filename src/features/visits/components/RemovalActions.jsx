import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { hasStarted, isScheduled } from '../visitRules';
import CancelVisitButton from './CancelVisitButton';
import ConfirmedActionButton from './ConfirmedActionButton';

export default function RemovalActions({ visit, now }) {
  const navigation = useNavigation();

  async function deleteVisit(actions) {
    await actions.deleteVisit(visit);
    navigation.goBack();
  }

  return (
    <View className="flex-row gap-3">
      {isScheduled(visit) && (
        <CancelVisitButton visit={visit} variant="destructiveText" className="flex-1" />
      )}
      {!hasStarted(visit, now) && (
        <ConfirmedActionButton
          visit={visit}
          textKey="visits.delete"
          runAction={deleteVisit}
          variant="destructiveText"
          className="flex-1"
        />
      )}
    </View>
  );
}
