import { ScrollView, View } from 'react-native';

import { formatRooms } from '../../propertyFormat';
import ChoiceFilter from './ChoiceFilter';
import RentFilter from './RentFilter';

export default function FilterBar({ filters, onChange }) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4 pb-1.5 pt-3"
      >
        <ChoiceFilter
          filterKey="district"
          optionsKey="districts"
          filters={filters}
          onChange={onChange}
        />
        <ChoiceFilter
          filterKey="rooms"
          optionsKey="rooms"
          formatOption={formatRooms}
          filters={filters}
          onChange={onChange}
        />
        <RentFilter filters={filters} onChange={onChange} />
      </ScrollView>
    </View>
  );
}
