import { Pressable, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';

const ROW_CLASS_NAME = 'min-h-16 flex-row items-center gap-3 px-4 py-3';

/**
 * A list row; `children` go under the subtitle. With `onPress` it is a button, and `trailing`
 * defaults to a chevron.
 */
export default function Row({ leading, title, subtitle, trailing, onPress, children, ...props }) {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View className={ROW_CLASS_NAME} {...props}>
        {content}
        {trailing}
      </View>
    );
  }

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${ROW_CLASS_NAME} active:bg-muted`}
      {...props}
    >
      {content}
      {trailing ?? <Icon name="chevron-right" color="tertiary" />}
    </Pressable>
  );
}
