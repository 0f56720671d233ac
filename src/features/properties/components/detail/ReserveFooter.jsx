import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../../../components/Button';
import Notice from '../../../../components/Notice';
import ScreenFooter from '../../../../components/ScreenFooter';
import Text from '../../../../components/Text';
import { formatPrice } from '../../../../utils/numberFormat';
import { useAssignmentQuota } from '../../../assignments/hooks/useAssignmentQuota';

export default function ReserveFooter({ property, onReserve }) {
  const { t } = useTranslation();
  const quota = useAssignmentQuota();

  return (
    <ScreenFooter>
      {quota?.isReached && (
        <Notice tone="warning" message={t('properties.reserve.limitReached', quota)} />
      )}
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <View accessible className="grow">
          <Text variant="heading">{formatPrice(property.rent, property.currency)}</Text>
          <Text variant="caption" color="secondary">
            {t('properties.perMonth')}
          </Text>
        </View>
        <Button
          label={t('properties.reserve.action')}
          isDisabled={quota?.isReached}
          onPress={onReserve}
          className="grow"
        />
      </View>
    </ScreenFooter>
  );
}
