import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';

import { hasFailedFormWrite } from '../failureRules';
import { getChangedFields, isDeletedOnServer } from '../visitRules';

/**
 * Queues a form's `fields`. `visit` is the visit as the form opened it, or null for a new one, which
 * takes `visitId`. An edit sends only the fields that changed.
 */
export function saveVisit(actions, { visitId, visit, fields }) {
  if (!visit) return actions.createVisit(visitId, fields);
  if (isDeletedOnServer(visit)) return actions.recreateVisit(visit.id, visitId, fields);

  const changedFields = getChangedFields(visit, fields);
  if (hasFailedFormWrite(visit)) {
    const retypedFields = pick(fields, Object.keys(visit.queuedFields));
    return actions.correctFailedWrite(visit.failedWrite, { ...retypedFields, ...changedFields });
  }
  return isEmpty(changedFields) ? null : actions.updateVisit(visit, changedFields);
}
