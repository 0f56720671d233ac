import Text from '../../../components/Text';

const MAX_DISPLAY_LENGTH = 13;

/** A formatted amount on one line, in the largest type that fits a 320-point screen. */
export default function LargeAmount({ text, className }) {
  return (
    <Text
      variant={text.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      className={className}
    >
      {text}
    </Text>
  );
}
