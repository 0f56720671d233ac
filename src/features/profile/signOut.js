import noop from 'lodash/noop';

import { deleteCurrentSession } from '../../services/authService';
import { endSession } from '../../stores/sessionStore';

/**
 * Signs out without waiting for the server, so it also works offline. A session that the request
 * does not reach expires unused, because this phone erases the only copy of its token.
 */
export function signOut() {
  deleteCurrentSession().catch(noop);
  return endSession('signed_out');
}
