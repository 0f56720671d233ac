import { View } from 'react-native';

import BackButton from './BackButton';
import Header from './Header';
import KeyboardAvoider from './KeyboardAvoider';
import OfflineBanner from './OfflineBanner';

/** The frame of a screen: header, offline banner and content. `leading` defaults to Back. */
export default function Screen({
  title,
  eyebrow,
  leading = <BackButton />,
  trailing,
  updatedAt,
  children,
}) {
  return (
    <KeyboardAvoider className="bg-background">
      <Header title={title} eyebrow={eyebrow} leading={leading} trailing={trailing} />
      <OfflineBanner updatedAt={updatedAt} />
      <View className="flex-1 overflow-hidden">{children}</View>
    </KeyboardAvoider>
  );
}
