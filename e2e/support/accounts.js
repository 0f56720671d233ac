import seededLogins from '../../dev/accounts.json';
import { createApiClient, operations } from './httpClient';
import { allocateIdentity } from './identities';

// An account is `{ email, password, token, accountId, api }`, plus `agent` once it has registered.
async function requestToken(path, { email, password }, deviceName) {
  const { token, accountId } = await createApiClient().post(path, { email, password, deviceName });
  return { email, password, token, accountId, api: createApiClient(token) };
}

/** Returns `account` with a new session, as on a second phone. */
export async function createSession(account, deviceName) {
  return { ...account, ...(await requestToken('/auth/session', account, deviceName)) };
}

/** Signs in to a seeded account, such as 'partner'. All tests share these, so only read them. */
export function signInSeededAccount(name) {
  return createSession(seededLogins.find(({ email }) => email.startsWith(`${name}@`)));
}

/** Creates an account that has not registered as an agent. */
export function createAccount(email = allocateIdentity().email) {
  return requestToken('/auth/accounts', { email, password: 'e2e-test-password' });
}

/** Creates an `applied` agent. The city is unique, so no other test changes their Portfolio. */
export async function createApplicant(fields) {
  const { email, city } = allocateIdentity();
  const account = await createAccount(email);
  const agent = await account.api.post('/agents', {
    fullName: 'Laura Niemi',
    phone: '+358401234567',
    city,
    experienceYears: 5,
    consent: true,
    ...fields,
  });
  return { ...account, agent };
}

export function setAgentStatus(account, status, fields) {
  return operations.patch(`/operations/agents/${account.agent.id}`, { status, ...fields });
}

/** Creates an agent in `training` with no module complete. */
export async function createTrainee(fields) {
  const account = await createApplicant(fields);
  await setAgentStatus(account, 'evaluating');
  return { ...account, agent: await setAgentStatus(account, 'training') };
}

/** Completes every module, without requesting activation. */
export async function completeTraining(account) {
  const trainingModules = await account.api.get('/training-modules');
  for (const { id } of trainingModules.items) {
    await account.api.post('/training-progress', { moduleId: id });
  }
}

/** Creates an `active` agent. Pass another partner's `city` to share their Portfolio. */
export async function createPartner(fields) {
  const account = await createTrainee(fields);
  await completeTraining(account);
  await account.api.post('/activation-requests');
  return { ...account, agent: await setAgentStatus(account, 'active') };
}
