import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../../../components/Button';
import ScreenFooter from '../../../../components/ScreenFooter';
import { useNow } from '../../../../hooks/useNow';
import { useVisits } from '../../../visits/hooks/useVisits';
import { isAccessWindowOpen } from '../../../visits/visitRules';
import { getUpcomingVisits } from '../../propertyVisits';
import AccessUnavailableSheet from './AccessUnavailableSheet';

export default function VisitFooter({ property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { data: visits } = useVisits();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const [nextVisit] = getUpcomingVisits(visits ?? [], property.id, now);
  const isCodeAvailable =
    Boolean(property.lockId && nextVisit) && isAccessWindowOpen(nextVisit, now);

  if (isSheetOpen && isCodeAvailable) setIsSheetOpen(false);

  function openAccessCode() {
    if (isCodeAvailable) navigation.navigate('AccessCode', { visitId: nextVisit.id });
    else setIsSheetOpen(true);
  }

  function openVisitForm() {
    setIsSheetOpen(false);
    navigation.navigate('VisitForm', { propertyId: property.id });
  }

  return (
    <ScreenFooter>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('properties.access.action')}
          icon="key-variant"
          variant={isCodeAvailable ? 'primary' : 'secondary'}
          isDisabled={!visits}
          onPress={openAccessCode}
          className="grow"
        />
        <Button
          label={t('properties.visits.create')}
          variant={isCodeAvailable ? 'secondary' : 'primary'}
          onPress={openVisitForm}
          className="grow-[3]"
        />
      </View>
      <AccessUnavailableSheet
        isOpen={isSheetOpen}
        property={property}
        nextVisit={nextVisit}
        now={now}
        onCreateVisit={openVisitForm}
        onClose={() => setIsSheetOpen(false)}
      />
    </ScreenFooter>
  );
}
