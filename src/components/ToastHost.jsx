import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { SHADOWS } from '../styles/theme';
import IconTile from './IconTile';
import Text from './Text';

// Clears the header, so that Back and Close stay reachable.
const TOP_MARGIN = 60;

function ToastCard({ icon, tone, toast }) {
  return (
    <View aria-hidden={!toast.isVisible} className="w-full px-2">
      <Pressable
        role="alert"
        disabled={!toast.isVisible}
        onPress={() => {
          toast.hide();
          toast.onPress();
        }}
        style={SHADOWS.floating}
        className="flex-row items-center gap-3 rounded-card border border-border bg-raised p-2.5"
      >
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1">
          <Text variant="strong">{toast.text1}</Text>
          {Boolean(toast.text2) && (
            <Text variant="caption" color="secondary">
              {toast.text2}
            </Text>
          )}
        </View>
      </Pressable>
    </View>
  );
}

const TOAST_CONFIG = {
  success: (toast) => <ToastCard icon="check" tone="success" toast={toast} />,
  error: (toast) => <ToastCard icon="alert-circle-outline" tone="danger" toast={toast} />,
  info: (toast) => <ToastCard icon="bell-outline" tone="info" toast={toast} />,
};

export default function ToastHost() {
  const insets = useSafeAreaInsets();

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_MARGIN} />;
}
