import {
  captureRequestStates,
  captureScreen,
  clickExactButton,
  createOutage,
  createPartnerWithProperty,
  createProperty,
  createVisit,
  expect,
  fillFields,
  fillProspect,
  getLocalTime,
  getVisitRow,
  goOffline,
  goOnline,
  openAgenda,
  openHomeWithFailedWrite,
  pickStartTime,
  reserveProperty,
  signInSeededAccount,
  test,
} from '../support';
import { ASSIGNMENTS_URL, LONG_ADDRESS, openAgendaWithVisit, PROSPECT } from './samples';

test('Visit Form', async ({ openApp }) => {
  const { partner, property } = await createPartnerWithProperty();
  await createVisit(partner, property, { start: getLocalTime('14:00'), prospectName: PROSPECT });
  const distantProperty = await createProperty(partner, { addressLine: LONG_ADDRESS, lng: 25.08 });
  await reserveProperty(partner, distantProperty);
  const page = await openApp(partner);
  await openAgenda(page);
  await clickExactButton(page, 'New visit');
  await captureScreen(page, 'visit-form');

  await page.getByRole('button', { name: 'Date:' }).click();
  await captureScreen(page, 'visit-form-date');

  await clickExactButton(page, 'Done');
  await page.getByRole('button', { name: 'Start time' }).click();
  await captureScreen(page, 'visit-form-time');

  await clickExactButton(page, 'Done');
  await page.getByRole('combobox', { name: 'Property' }).selectOption(LONG_ADDRESS);
  await fillProspect(page, 'Emma Virtanen');
  await pickStartTime(page, '14:15');
  await captureScreen(page, 'visit-form-overlap');

  await clickExactButton(page, 'Start at 14:30 instead');
  await captureScreen(page, 'visit-form-travel');

  await clickExactButton(page, 'Close');
  await captureScreen(page, 'visit-form-discard');
});

test('Visit Form with invalid fields', async ({ openApp }) => {
  const page = await openApp(await signInSeededAccount('partner'), { locale: 'en-US' });
  await openAgenda(page);
  await clickExactButton(page, 'New visit');
  await pickStartTime(page, '06:00');
  await clickExactButton(page, 'Other');
  await page.getByRole('textbox', { name: 'Duration in minutes' }).fill('10');
  await clickExactButton(page, 'Save visit');
  await expect(page.getByText('Enter a name.')).toBeVisible();

  await captureScreen(page, 'visit-form-validation');
});

test('Visit Form of an existing visit', async ({ openApp }) => {
  const { page } = await openAgendaWithVisit(openApp, { start: getLocalTime('14:00') });
  await getVisitRow(page, PROSPECT).click();
  await clickExactButton(page, 'Edit visit');
  await captureScreen(page, 'visit-form-edit');

  await goOffline(page);
  await captureScreen(page, 'visit-form-offline');

  await goOnline(page);
  await fillFields(page, { 'Prospect phone': '07400 123456' });
  await captureScreen(page, 'visit-form-phone-hint', {
    subject: page.getByText('Will be saved as'),
  });
});

test('Visit Form that corrects a failed write', async ({ openApp }) => {
  const page = await openHomeWithFailedWrite(openApp, 'Leo Salmi');
  await clickExactButton(page, 'Change time');
  await expect(page.getByText('This overlaps your visit')).toBeVisible();

  await captureScreen(page, 'visit-form-failed-write');
});

test('Visit Form without data', async ({ openApp }) => {
  const outage = createOutage(ASSIGNMENTS_URL);
  const page = await openApp(await signInSeededAccount('partner'), {
    beforeLoad: outage.pauseRequests,
  });
  await openAgenda(page);
  await clickExactButton(page, 'New visit');

  await captureRequestStates(page, 'visit-form', outage);
});
