import {
  captureScreen,
  clickButton,
  clickExactButton,
  createPartnerWithVisit,
  expect,
  getCodeDigits,
  getNextVisitCard,
  openAgenda,
  signInSeededAccount,
  test,
  TWELVE_HOUR_CLOCK,
} from '../support';
import { SAMPLE_PROPERTY } from './samples';

test('Home and Agenda with a 12-hour clock', async ({ openApp }) => {
  const page = await openApp(await signInSeededAccount('partner'), TWELVE_HOUR_CLOCK);
  await expect(getNextVisitCard(page)).toContainText(/[AP]M/);
  await captureScreen(page, 'home-12-hour');

  await openAgenda(page);
  await captureScreen(page, 'agenda-12-hour');
});

test('A visit across noon with a 12-hour clock', async ({ openApp }) => {
  const { partner } = await createPartnerWithVisit({ property: SAMPLE_PROPERTY, durationMin: 120 });
  const page = await openApp(partner, TWELVE_HOUR_CLOCK);
  await expect(getNextVisitCard(page)).toContainText('PM');
  await captureScreen(page, 'home-12-hour-across-noon');

  await getNextVisitCard(page).click();
  await captureScreen(page, 'visit-detail-12-hour');

  await clickExactButton(page, 'Edit visit');
  await captureScreen(page, 'visit-form-12-hour');

  await clickExactButton(page, 'Close');
  await clickButton(page, 'Get Access Code');
  await expect(getCodeDigits(page)).toBeVisible();
  await captureScreen(page, 'access-code-12-hour');
});
