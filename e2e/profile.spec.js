import { json } from 'node:stream/consumers';

import {
  clickButton,
  clickSheetButton,
  createPartner,
  createSession,
  expect,
  fillFields,
  openProfile,
  readAsyncStorage,
  test,
  waitUntilStored,
} from './support';

const VALID_IBAN = 'NL92TEST0000123456';

function getResponseStatus(account) {
  return account.api.get('/agents/me').then(
    () => 200,
    ({ status }) => status,
  );
}

async function submitIban(page, { password }, iban) {
  await openProfile(page, 'Payout account');
  await fillFields(page, { IBAN: iban, 'Your Doorfolio password': password });
  await clickButton(page, 'Save');
}

test('acceptance check 11: an IBAN with a bad checksum is rejected', async ({ openApp }) => {
  const partner = await createPartner();
  const page = await openApp(partner);

  await submitIban(page, partner, 'NL92TEST0000123457');

  await expect(page.getByText("This IBAN isn't valid.")).toBeVisible();
  expect((await partner.api.get('/agents/me')).iban).toBeNull();
});

test('a pasted IBAN is saved and then shown masked', async ({ openApp }) => {
  const partner = await createPartner();
  const page = await openApp(partner);

  await submitIban(page, partner, 'nl92\u00a0test\u00a00000\u00a01234\u00a056');

  await expect(page.getByRole('button', { name: 'Laura Niemi · NL92 •••• 3456' })).toBeVisible();
  expect((await partner.api.get('/agents/me')).iban).toBe(VALID_IBAN);
});

test('the IBAN and the token never reach AsyncStorage', async ({ openApp }) => {
  const partner = await createPartner();
  const page = await openApp(partner);

  await submitIban(page, partner, VALID_IBAN);

  await waitUntilStored(page, '"hasPayoutAccount":true');
  const storedText = await readAsyncStorage(page);
  expect(storedText).not.toContain('NL92');
  expect(storedText).not.toContain(partner.token);
});

test('public contact details are saved', async ({ openApp }) => {
  const partner = await createPartner();
  const page = await openApp(partner);
  await openProfile(page, 'Public contact details');

  await fillFields(page, {
    Phone: '+44 (0)20 7946 0123',
    'Public email': ' laura@doorfolio.example ',
  });
  await clickButton(page, 'Save');

  await expect(page.getByRole('button', { name: '+44 20 7946 0123' })).toBeVisible();
  expect(await partner.api.get('/agents/me')).toMatchObject({
    phone: '+442079460123',
    publicEmail: 'laura@doorfolio.example',
  });
});

test('a changed password signs in', async ({ openApp }) => {
  const partner = await createPartner();
  const page = await openApp(partner);
  await openProfile(page, 'Security', 'Change password');

  await fillFields(page, {
    'Current password': partner.password,
    'New password': 'another-password',
  });
  await clickButton(page, 'Change password');

  await expect(page.getByText('Password changed')).toBeVisible();
  const newSession = await createSession({ ...partner, password: 'another-password' });
  expect(await getResponseStatus(newSession)).toBe(200);
});

test('signing out another phone ends only its session', async ({ openApp }) => {
  const partner = await createPartner();
  const lostPhone = await createSession(partner, 'Pixel 9');
  const page = await openApp(partner);
  await openProfile(page, 'Security', 'Sign out Pixel 9');

  await clickSheetButton(page, 'Sign out that phone');

  await expect(page.getByText('Phone signed out')).toBeVisible();
  expect(await getResponseStatus(lostPhone)).toBe(401);
  expect(await getResponseStatus(partner)).toBe(200);
});

test("the export is a file with the agent's data", async ({ openApp }) => {
  const partner = await createPartner();
  const page = await openApp(partner);
  await openProfile(page, 'Privacy and your data');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Export my data'),
  ]);

  expect(await json(await download.createReadStream())).toMatchObject({
    account: { email: partner.email },
    agent: { id: partner.agent.id },
  });
});

test('a deleted account can no longer sign in', async ({ openApp }) => {
  const partner = await createPartner();
  const page = await openApp(partner);
  await openProfile(page, 'Privacy and your data', 'Delete account');

  await fillFields(page, { Password: partner.password });
  await clickButton(page, 'Delete account');
  await clickSheetButton(page, 'Delete permanently');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(createSession(partner)).rejects.toMatchObject({ status: 401 });
});

test('sign-out ends the session on the server', async ({ openApp }) => {
  const partner = await createPartner();
  const page = await openApp(partner);
  await openProfile(page, 'Sign out');

  await clickSheetButton(page, 'Sign out');

  await expect(page.getByRole('button', { name: 'Become a partner' })).toBeVisible();
  await expect.poll(() => getResponseStatus(partner)).toBe(401);
});
