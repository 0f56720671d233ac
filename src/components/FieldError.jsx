import LiveRegion from './LiveRegion';
import Text from './Text';

export default function FieldError({ message }) {
  return (
    <LiveRegion announcement={message}>
      <Text role="alert" variant="caption" color="error">
        {message}
      </Text>
    </LiveRegion>
  );
}
