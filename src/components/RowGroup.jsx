import { Children } from 'react';
import { View } from 'react-native';

import Card from './Card';

/** A card that separates its children with dividers. */
export default function RowGroup({ children, ...cardProps }) {
  return (
    <Card {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} className={index === 0 ? '' : 'border-t border-border'}>
          {row}
        </View>
      ))}
    </Card>
  );
}
