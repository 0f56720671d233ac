import { addMinutes } from 'date-fns/addMinutes';
import { addYears } from 'date-fns/addYears';
import { formatISO } from 'date-fns/formatISO';
import { startOfMinute } from 'date-fns/startOfMinute';

import logins from '../accounts.json' with { type: 'json' };
import {
  buildAccount,
  buildAgent,
  buildAssignment,
  buildNotification,
  buildPayoutLine,
  buildProperty,
  buildVisit,
  MONTHLY_RATE,
  SIGNING_RATE,
} from './records.js';

// The keys are the local parts of the email addresses in accounts.json.
const AGENT_FIELDS = {
  partner: { status: 'active', payoutHolder: 'Aino Korhonen', iban: 'FI2112345600000785' },
  'new-partner': { status: 'active' },
  applied: { status: 'applied' },
  evaluating: { status: 'evaluating' },
  training: { status: 'training' },
  suspended: { status: 'suspended' },
  rejected: { status: 'rejected', rejectionReason: 'We need a year of rental experience.' },
};

const AVAILABLE_PROPERTIES = [
  { title: 'Bright two-room flat' },
  {
    title: 'Studio by the park',
    addressLine: 'Museokatu 8 B 21',
    district: 'Töölö',
    rooms: 1,
    rent: 850,
  },
  {
    title: 'Family home with a sauna',
    addressLine: 'Merikatu 3 A 4',
    district: 'Eira',
    rooms: 4,
    rent: 2600,
  },
];

function buildRegisteredAccount({ email, password, fullName }) {
  const [name] = email.split('@');
  const account = buildAccount({ email, password });
  account.agent = buildAgent({ authUid: account.id, email, fullName, ...AGENT_FIELDS[name] });
  return account;
}

/** Returns the account whose email address starts with `name@`. */
export function getAccount(state, name) {
  return state.accounts.find(({ email }) => email.startsWith(`${name}@`));
}

/** Adds a property and assigns it to the account 'partner'. Returns the assignment. */
export function addAssignment(state, { property: propertyFields, ...fields } = {}) {
  const agentId = getAccount(state, 'partner').agent.id;
  const property = buildProperty({ assignedAgentId: agentId, ...propertyFields });
  const assignment = buildAssignment({ agentId, property, ...fields });
  property.status = assignment.state === 'ended' ? 'offline' : assignment.state;
  state.properties.push(property);
  state.assignments.push(assignment);
  return assignment;
}

/** Adds a payout line to the leased assignment. Returns it. */
export function addPayoutLine(state, fields) {
  const assignment = state.assignments.find((candidate) => candidate.state === 'leased');
  const line = buildPayoutLine({ assignment, ...fields });
  state.payoutLines.push(line);
  return line;
}

/** Adds a visit, by default to the first assignment and `startsInMinutes` from now. Returns it. */
export function addVisit(state, { startsInMinutes = 240, ...fields } = {}) {
  const { agentId, propertyId } = state.assignments[0];
  const start = addMinutes(startOfMinute(new Date()), startsInMinutes).toISOString();
  const visit = buildVisit({ agentId, propertyId, start, ...fields });
  state.visits.push(visit);
  return visit;
}

/** Adds an unread notification about the first assignment to the account 'partner'. Returns it. */
export function addNotification(state, fields) {
  const { id: propertyId, addressLine } = state.assignments[0].property;
  const notification = buildNotification({
    kind: 'assignment_marketing',
    propertyId,
    addressLine,
    ...fields,
  });
  getAccount(state, 'partner').notifications.unshift(notification);
  return notification;
}

export function createState() {
  const today = formatISO(new Date(), { representation: 'date' });
  const state = {
    accessCodes: [],
    accounts: logins.map(buildRegisteredAccount),
    assignments: [],
    payoutLines: [],
    platformSettings: {
      assignmentLimit: 30,
      cities: ['Helsinki'],
      monthlyRate: MONTHLY_RATE,
      operationsEmail: 'operations@doorfolio.example',
      operationsPhone: '+358912345678',
      signingRate: SIGNING_RATE,
      timeZone: 'Europe/Helsinki',
    },
    properties: AVAILABLE_PROPERTIES.map(buildProperty),
    sessions: [],
    visits: [],
  };

  addAssignment(state, {
    state: 'marketing',
    property: {
      title: 'Loft near the market',
      addressLine: 'Bulevardi 21 C 9',
      district: 'Kamppi',
    },
  });
  addAssignment(state, {
    state: 'leased',
    leaseSignedDate: today,
    leaseStart: today,
    leaseEnd: formatISO(addYears(new Date(), 1), { representation: 'date' }),
    monthlyRent: 500,
    property: { title: 'Compact studio', addressLine: 'Vaasankatu 5 B 30', rooms: 1, rent: 500 },
  });
  addPayoutLine(state, { kind: 'signing' });
  addPayoutLine(state, { kind: 'monthly', status: 'approved' });
  addVisit(state, { startsInMinutes: 10, prospectName: 'Elias Virtanen' });
  addVisit(state, { startsInMinutes: 120, prospectName: 'Noora Laine' });

  return state;
}
