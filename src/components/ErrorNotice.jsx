import { getErrorMessage } from '../utils/errorMessage';
import Notice from './Notice';

/** Shows why a request failed, or nothing when `error` is null. */
export default function ErrorNotice({ error }) {
  if (!error) return null;

  const icon = error.code === 'network_error' ? 'cloud-off-outline' : undefined;
  return <Notice tone="danger" icon={icon} message={getErrorMessage(error)} />;
}
