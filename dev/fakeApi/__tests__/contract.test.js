import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { addDays } from 'date-fns/addDays';

import openApi from '../../../server/openapi.json';
import { createFakeApi } from '../createFakeApi';
import { addNotification, getAccount } from '../fixtures';
import { buildSession } from '../records';
import { buildErrorReply } from '../replies';
import { ROUTES } from '../routes';
import { TRAINING_MODULES } from '../routes/training';

const fakeApi = createFakeApi();
const ajv = addFormats(new Ajv({ allErrors: true, strict: false }));
let baseUrl;

const getPartner = () => getAccount(fakeApi.state, 'partner');
const getAvailablePropertyId = () => fakeApi.state.properties[0].id;
const getImminentVisit = () => fakeApi.state.visits[0];
const getLaterVisit = () => fakeApi.state.visits[1];

function buildVisitBody(fields) {
  const { propertyId, prospectName, prospectPhone } = getImminentVisit();
  return { propertyId, prospectName, prospectPhone, start: addDays(new Date(), 1), ...fields };
}

/** Sends a request as the partner. `id` fills the route's path parameter. */
function sendRequest(routeName, { id, query, body }) {
  const [method, path] = routeName.split(' ');
  const session = buildSession({ accountId: getPartner().id });
  fakeApi.state.sessions.push(session);
  return fetch(`${baseUrl}${path.replace(/:\w+/, id)}?${new URLSearchParams(query)}`, {
    method,
    headers: { Authorization: `Bearer ${session.token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

async function issueAccessCodes(codeCount) {
  const request = { id: getImminentVisit().id };
  for (let index = 0; index < codeCount; index += 1) {
    await sendRequest('POST /visits/:id/access-codes', request);
  }
  return request;
}

async function requestResetCode() {
  const { email } = getPartner();
  await sendRequest('POST /auth/password-reset-requests', { body: { email } });
  return { body: { email, code: getPartner().resetCode } };
}

async function completeTraining() {
  for (const { id } of TRAINING_MODULES) {
    await sendRequest('POST /training-progress', { body: { moduleId: id } });
  }
}

// Each case is [routeName, expectedStatus, arrange]. `arrange` returns `{ id, query, body }`.
const CASES = [
  ['GET /health', 200],
  ['GET /platform-settings', 200],
  ['POST /diagnostics', 204],
  ['POST /usage-events', 204],

  ['POST /auth/accounts', 201, () => ({ body: { email: 'new@doorfolio.example' } })],
  ['POST /auth/accounts', 409, () => ({ body: getPartner() })],
  ['POST /auth/session', 201, () => ({ body: getPartner() })],
  ['POST /auth/session', 401, () => ({ body: { ...getPartner(), password: 'wrong' } })],
  ['DELETE /auth/session', 204],
  ['GET /auth/sessions', 200],
  ['DELETE /auth/sessions/:id', 204],
  ['PUT /auth/password', 204, () => ({ body: { currentPassword: getPartner().password } })],
  ['PUT /auth/password', 403],
  ['POST /auth/password-reset-requests', 204, () => ({ body: { email: getPartner().email } })],
  ['POST /auth/password-resets', 201, requestResetCode],
  ['POST /auth/password-resets', 422, () => ({ body: { email: getPartner().email, code: '1' } })],

  ['GET /privacy', 200],
  ['GET /account/export', 200],
  ['POST /account/deletion', 204, () => ({ body: { password: getPartner().password } })],
  ['POST /account/deletion', 403],

  ['GET /training-modules', 200],
  ['GET /training-modules/:id/body', 200, () => ({ id: TRAINING_MODULES[0].id })],
  ['POST /training-progress', 200, () => ({ body: { moduleId: TRAINING_MODULES[0].id } })],
  ['POST /activation-requests', 200, completeTraining],
  ['POST /activation-requests', 409],

  [
    'POST /agents',
    201,
    () => {
      getPartner().agent = null;
      return { body: { fullName: 'Laura Niemi', consent: true } };
    },
  ],
  ['POST /agents', 409],
  ['GET /agents/me', 200],
  ['PATCH /agents/me', 200, () => ({ body: { phone: '+358409876543' } })],
  ['PATCH /agents/me', 403, () => ({ body: { iban: null, currentPassword: 'wrong' } })],

  ['GET /properties', 200],
  ['GET /properties/count', 200],
  ['GET /properties/filter-options', 200],
  ['GET /properties/:id', 200, () => ({ id: getAvailablePropertyId() })],
  ['GET /properties/:id', 404],

  ['GET /assignments', 200],
  [
    'GET /assignments',
    403,
    () => {
      getPartner().agent.status = 'suspended';
    },
  ],
  ['POST /assignments', 201, () => ({ body: { propertyId: getAvailablePropertyId() } })],
  ['POST /assignments', 200, () => ({ body: { propertyId: getImminentVisit().propertyId } })],
  [
    'POST /assignments',
    409,
    () => {
      fakeApi.state.properties[0].status = 'reserved';
      return { body: { propertyId: getAvailablePropertyId() } };
    },
  ],

  [
    'GET /notifications',
    200,
    () => {
      addNotification(fakeApi.state);
    },
  ],
  ['POST /notifications/read', 204],
  ['POST /notifications/:id/read', 204, () => ({ id: addNotification(fakeApi.state).id })],

  ['GET /payout-lines', 200],
  ['GET /payout-statements/:year', 200, () => ({ id: new Date().getFullYear() })],
  ['GET /payout-summary', 200],

  ['GET /visits', 200],
  ['POST /visits', 201, () => ({ body: buildVisitBody() })],
  ['POST /visits', 200, () => ({ body: buildVisitBody({ id: getLaterVisit().id }) })],
  ['POST /visits', 409, () => ({ body: buildVisitBody({ start: getLaterVisit().start }) })],
  ['POST /visits', 422, () => ({ body: buildVisitBody({ start: addDays(new Date(), -1) }) })],
  ['GET /visits/:id', 200, () => ({ id: getLaterVisit().id })],
  ['PATCH /visits/:id', 200, () => ({ id: getLaterVisit().id, body: { durationMin: 45 } })],
  [
    'PATCH /visits/:id',
    409,
    () => ({ id: getLaterVisit().id, body: { notes: 'Late', expectedVersion: 9 } }),
  ],
  ['DELETE /visits/:id', 204, () => ({ id: getLaterVisit().id })],

  ['POST /visits/:id/access-codes', 201, () => ({ id: getImminentVisit().id })],
  ['POST /visits/:id/access-codes', 422, () => ({ id: getLaterVisit().id })],
  ['POST /visits/:id/access-codes', 429, () => issueAccessCodes(4)],
  [
    'POST /visits/:id/access-codes',
    502,
    () => {
      const reply = buildErrorReply(502, 'lock_service_unavailable');
      fakeApi.forceNextReply('POST /visits/:id/access-codes', reply);
    },
  ],
  ['GET /visits/:id/access-codes/current', 200, () => issueAccessCodes(1)],
  ['GET /visits/:id/access-codes/current', 404, () => ({ id: getImminentVisit().id })],
];

function findDeclaredResponse(routeName, status) {
  const [method, path] = routeName.replace(/:\w+/g, '{}').split(' ');
  const declaredPath = Object.keys(openApi.paths).find(
    (key) => key.replace(/{\w+}/g, '{}') === path,
  );
  return openApi.paths[declaredPath]?.[method.toLowerCase()]?.responses[status];
}

async function findContractViolations(routeName, response) {
  const declaredResponse = findDeclaredResponse(routeName, response.status);
  if (!declaredResponse) return [`status=${response.status} is not declared`];

  const schema = declaredResponse.content?.['application/json']?.schema;
  if (!schema) return [];

  const body = await response.json();
  // The description of an error response lists its codes.
  if (!response.ok && !declaredResponse.description.includes(`\`${body.code}\``)) {
    return [`code=${body.code} is not declared`];
  }
  ajv.validate({ ...schema, components: openApi.components, unevaluatedProperties: false }, body);
  return (ajv.errors ?? []).map(
    ({ instancePath, message, params }) => `${instancePath} ${message} ${JSON.stringify(params)}`,
  );
}

beforeAll(async () => {
  baseUrl = `http://127.0.0.1:${await fakeApi.listen()}`;
});

beforeEach(() => fakeApi.reset());

afterAll(() => fakeApi.close());

for (const [routeName, expectedStatus, arrange] of CASES) {
  test(`${routeName} replies with ${expectedStatus} as openapi.json declares`, async () => {
    const request = (await arrange?.()) ?? {};

    const response = await sendRequest(routeName, request);

    expect(response.status).toBe(expectedStatus);
    expect(await findContractViolations(routeName, response)).toEqual([]);
  });
}

test('every route of the fake has a case', () => {
  const coveredRouteNames = CASES.map(([routeName]) => routeName);

  expect(Object.keys(ROUTES).filter((name) => !coveredRouteNames.includes(name))).toEqual([]);
});
