import { Pressable, View } from 'react-native';

import Text from './Text';

/** A choice between a few `options`, each `{ value, label }`. */
export default function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-control bg-muted">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-target p-[3px] active:opacity-70"
          >
            <View
              className={`grow justify-center rounded-[9px] border px-3 ${isSelected ? 'border-border bg-surface' : 'border-muted bg-muted'}`}
            >
              <Text variant="label" color={isSelected ? 'foreground' : 'secondary'}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
