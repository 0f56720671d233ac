import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A full-window container whose content stays above the keyboard. */
export default function KeyboardAvoider({ className = '', ...viewProps }) {
  const insets = useSafeAreaInsets();

  // Android does not resize an edge-to-edge window, so both platforms need the padding behavior.
  // The keyboard covers the bottom inset that the content already pads, hence the negative offset.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      className={`flex-1 ${className}`}
      {...viewProps}
    />
  );
}
