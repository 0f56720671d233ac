import { View } from 'react-native';

import Photo from '../../../components/Photo';
import Text from '../../../components/Text';

export default function PropertySummary({ property, subtitle, trailing }) {
  return (
    <View className="flex-row items-center gap-3">
      <Photo path={property.images[0]?.thumbnailUrl} className="h-14 w-14 rounded-control" />
      <View className="flex-1">
        <Text variant="strong">{property.addressLine}</Text>
        <Text variant="caption" color="secondary">
          {subtitle}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
