import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import path from 'node:path';

import { addMinutes, addYears, formatISO, startOfMinute } from 'date-fns';

import { createPartner } from './accounts';
import { operations } from './httpClient';

const PHOTO_DIRECTORY = path.join(__dirname, '../../server/dev/photos');

/** Publishes a property in the partner's city. `photoNames` are files of server/dev/photos. */
export async function createProperty(partner, { photoNames = [], ...fields } = {}) {
  let property = await operations.post('/operations/properties', {
    title: 'Bright two-room flat',
    addressLine: 'Fleminginkatu 12 A 7',
    district: 'Kallio',
    city: partner.agent.city,
    lat: 60.1856,
    lng: 24.9527,
    rooms: 2,
    areaSqm: 48,
    rent: 1200,
    deposit: 2400,
    currency: 'EUR',
    amenities: ['Balcony', 'Dishwasher'],
    description: 'A renovated flat that faces a quiet courtyard.',
    lockId: `lk_${randomUUID()}`,
    lockName: 'Front door',
    status: 'available',
    ...fields,
  });
  for (const photoName of photoNames) {
    const file = createReadStream(path.join(PHOTO_DIRECTORY, photoName));
    property = await operations.postForm(`/operations/properties/${property.id}/photos`, { file });
  }
  return property;
}

/** Returns the new assignment. */
export function reserveProperty(partner, property) {
  return partner.api.post('/assignments', { propertyId: property.id });
}

/** Moves a `reserved` assignment to `leased`, by default for one year from today. */
export async function confirmLease(assignment, fields) {
  const assignmentPath = `/operations/assignments/${assignment.id}`;
  const today = new Date();
  await operations.patch(assignmentPath, { state: 'marketing' });
  return operations.patch(assignmentPath, {
    state: 'leased',
    leaseStart: formatISO(today, { representation: 'date' }),
    leaseEnd: formatISO(addYears(today, 1), { representation: 'date' }),
    monthlyRent: 1200,
    ...fields,
  });
}

/** Books a visit to a reserved property, at `start` or else `startsInMinutes` from now. */
export function createVisit(partner, property, { startsInMinutes = 120, ...fields } = {}) {
  return partner.api.post('/visits', {
    propertyId: property.id,
    start: addMinutes(startOfMinute(new Date()), startsInMinutes),
    durationMin: 30,
    prospectName: 'Elias Virtanen',
    prospectPhone: '+358501234567',
    ...fields,
  });
}

/** Publishes, reserves and leases a property. Returns the assignment. */
export async function createLease(partner, leaseFields, propertyFields) {
  const property = await createProperty(partner, propertyFields);
  return confirmLease(await reserveProperty(partner, property), leaseFields);
}

export async function createAssignments(partner, assignmentCount) {
  for (let index = 1; index <= assignmentCount; index += 1) {
    const property = await createProperty(partner, { addressLine: `Annankatu ${index}` });
    await reserveProperty(partner, property);
  }
}

export async function createPartnerWithProperty(propertyFields) {
  const partner = await createPartner();
  const property = await createProperty(partner, propertyFields);
  const assignment = await reserveProperty(partner, property);
  return { partner, property, assignment };
}

/** Creates a partner with one property and one visit, by default inside its code window. */
export async function createPartnerWithVisit({ property: propertyFields, ...visitFields } = {}) {
  const { partner, property, assignment } = await createPartnerWithProperty(propertyFields);
  const visit = await createVisit(partner, property, { startsInMinutes: 10, ...visitFields });
  return { partner, property, assignment, visit };
}
