import { confirmLease, createProperty, reserveProperty } from './records';

/** Publishes, reserves and leases a property. Returns the assignment. */
export async function createLease(partner, leaseFields, propertyFields) {
  const property = await createProperty(partner, propertyFields);
  return confirmLease(await reserveProperty(partner, property), leaseFields);
}

export function getMonthTotal(page, amount = '') {
  return page.getByRole('group', { name: `Month total ${amount}` });
}

/** `kind` is "Signing bonus" or "Monthly commission". */
export function getPayoutRow(page, kind) {
  return page.getByRole('button', { name: new RegExp(`^${kind}`) });
}

export function getProjectionTile(page) {
  return page.getByRole('button', { name: 'Projected' });
}
