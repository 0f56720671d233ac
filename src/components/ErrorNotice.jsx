import { getErrorMessage } from '../utils/errorMessage';
import Notice from './Notice';

/** Shows why a request failed, or nothing when `error` is null. */
export default function ErrorNotice({ error }) {
  return error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null;
}
