import { randomUUID } from 'node:crypto';

export const SIGNING_RATE = 0.5;
export const MONTHLY_RATE = 0.05;

const STATUS_HISTORIES = {
  applied: ['applied'],
  evaluating: ['applied', 'evaluating'],
  training: ['applied', 'evaluating', 'training'],
  active: ['applied', 'evaluating', 'training', 'active'],
  suspended: ['applied', 'evaluating', 'training', 'active', 'suspended'],
  rejected: ['applied', 'evaluating', 'rejected'],
};

export function buildAccount(fields) {
  return {
    id: randomUUID(),
    agent: null,
    notifications: [],
    completionTimes: {},
    resetCode: null,
    ...fields,
  };
}

export function buildSession(fields) {
  return {
    id: randomUUID(),
    token: randomUUID(),
    deviceName: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export function buildAgent({ status, ...fields }) {
  const createdAt = new Date().toISOString();
  return {
    id: randomUUID(),
    status,
    statusHistory: STATUS_HISTORIES[status].map((name) => ({ status: name, changedAt: createdAt })),
    phone: '+358401234567',
    publicEmail: null,
    city: 'Helsinki',
    experienceYears: 5,
    licenceNo: null,
    rejectionReason: null,
    payoutHolder: null,
    iban: null,
    activationRequestedAt: null,
    hasPayoutAccount: Boolean(fields.iban),
    notificationPreferences: {
      visitReminders: true,
      reminderLeadMinutes: 30,
      propertyUpdates: true,
      payouts: true,
    },
    usageDataEnabled: true,
    createdAt,
    ...fields,
  };
}

export function buildProperty({ rent = 1200, ...fields }) {
  return {
    id: randomUUID(),
    title: 'Bright two-room flat',
    addressLine: 'Fleminginkatu 12 A 7',
    district: 'Kallio',
    city: 'Helsinki',
    // Inside the bounds of the bundled tile archive.
    lat: 60.167,
    lng: 24.9462,
    rooms: 2,
    areaSqm: 48,
    rent,
    deposit: 2 * rent,
    estimatedEarnings: { signing: rent * SIGNING_RATE, monthly: rent * MONTHLY_RATE },
    currency: 'EUR',
    photos: [],
    images: [],
    amenities: ['Balcony', 'Dishwasher'],
    description: 'A renovated flat that faces a quiet courtyard.',
    availabilityNotes: 'Visits on weekdays after 09:00.',
    status: 'available',
    assignedAgentId: null,
    lockId: 'lk_7',
    lockName: 'Front door',
    updatedAt: new Date().toISOString(),
    ...fields,
  };
}

export function buildAssignment({ property, monthlyRent = null, ...fields }) {
  return {
    id: randomUUID(),
    propertyId: property.id,
    property,
    state: 'reserved',
    reservedAt: new Date().toISOString(),
    endedAt: null,
    leaseSignedDate: null,
    leaseStart: null,
    leaseEnd: null,
    monthlyRent,
    monthlyCommission: monthlyRent && monthlyRent * MONTHLY_RATE,
    currency: property.currency,
    ...fields,
  };
}

export function buildNotification(fields) {
  return {
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    readAt: null,
    visitId: null,
    start: null,
    prospectNames: [],
    amount: null,
    currency: null,
    period: null,
    ...fields,
  };
}

export function buildPayoutLine({
  assignment,
  kind = 'monthly',
  dueDate = assignment.leaseStart,
  ...fields
}) {
  const { agentId, currency, leaseStart, leaseEnd, monthlyRent, property } = assignment;
  const rate = kind === 'signing' ? SIGNING_RATE : MONTHLY_RATE;
  return {
    id: randomUUID(),
    agentId,
    assignmentId: assignment.id,
    kind,
    period: dueDate.slice(0, 'YYYY-MM'.length),
    dueDate,
    baseRent: monthlyRent,
    rate,
    amount: monthlyRent * rate,
    currency,
    status: 'pending',
    paidAt: null,
    leaseStart,
    leaseEnd,
    property: { id: property.id, title: property.title, addressLine: property.addressLine },
    ...fields,
  };
}

export function buildVisit(fields) {
  return {
    id: randomUUID(),
    durationMin: 30,
    prospectName: 'Elias Virtanen',
    prospectPhone: '+358501234567',
    notes: null,
    status: 'scheduled',
    outcome: null,
    version: 1,
    updatedAt: new Date().toISOString(),
    ...fields,
  };
}
