import {
  captureRequestStates,
  captureScreen,
  clickExactButton,
  createOutage,
  createPartner,
  expect,
  goOffline,
  NEXT_PAGE_URL,
  openTab,
  scrollListTo,
  signInSeededAccount,
  test,
} from '../support';

const PORTFOLIO_URL = /\/properties\?/;

async function openPortfolio(openApp, options) {
  const page = await openApp(await signInSeededAccount('partner'), options);
  await openTab(page, 'Portfolio');
  return page;
}

test('Portfolio', async ({ openApp }) => {
  const page = await openPortfolio(openApp);
  await expect(page.getByText(/\d+ available in Helsinki/)).toBeVisible();
  await captureScreen(page, 'portfolio');

  await clickExactButton(page, /^Sort/);
  await captureScreen(page, 'portfolio-sort');
  await page.getByRole('radio', { name: 'Newest first' }).click();

  await goOffline(page);
  await expect(page.getByText("You're offline.").last()).toBeVisible();
  await captureScreen(page, 'portfolio-offline');
});

test('Portfolio filters', async ({ openApp }) => {
  const page = await openPortfolio(openApp);

  await clickExactButton(page, 'District');
  await page.getByRole('radio', { name: 'Kamppi' }).click();
  await captureScreen(page, 'portfolio-district');
  await clickExactButton(page, /^Show \d+/);

  await clickExactButton(page, 'Rooms');
  await page.getByRole('radio', { name: '2 rooms' }).click();
  await captureScreen(page, 'portfolio-rooms');
  await clickExactButton(page, /^Show \d+/);
  await expect(page.getByRole('button', { name: 'Clear filters' })).toBeVisible();
  await captureScreen(page, 'portfolio-filtered');

  await clickExactButton(page, 'Rent');
  await page.getByRole('textbox', { name: 'Minimum' }).fill('100');
  await page.getByRole('textbox', { name: 'Maximum' }).fill('1,2,3');
  await clickExactButton(page, 'Show properties');
  await expect(page.getByText('Enter an amount like')).toBeVisible();
  await captureScreen(page, 'portfolio-rent-validation');

  await page.getByRole('textbox', { name: 'Maximum' }).fill('200');
  await clickExactButton(page, 'Show 0 properties');
  await expect(page.getByText('Nothing matches your filters')).toBeVisible();
  await captureScreen(page, 'portfolio-no-matches');
});

test('Portfolio of a city without properties', async ({ openApp }) => {
  const page = await openApp(await createPartner());
  await openTab(page, 'Portfolio');
  await expect(page.getByText('No properties available in your city yet')).toBeVisible();

  await captureScreen(page, 'portfolio-empty');
});

test('Portfolio without data', async ({ openApp }) => {
  const outage = createOutage(PORTFOLIO_URL);
  const page = await openPortfolio(openApp, { beforeLoad: outage.pauseRequests });

  await captureRequestStates(page, 'portfolio', outage);
});

test('A filter without its choices', async ({ openApp }) => {
  const outage = createOutage('**/properties/filter-options');
  const page = await openPortfolio(openApp, { beforeLoad: outage.pauseRequests });
  await clickExactButton(page, 'District');

  await captureRequestStates(page, 'portfolio-filter', outage);
});

test('Portfolio without its next page', async ({ openApp }) => {
  const outage = createOutage(NEXT_PAGE_URL);
  const page = await openPortfolio(openApp, { beforeLoad: outage.pauseRequests });
  const spinner = page.getByLabel('More properties on the way');
  await scrollListTo(page, spinner);
  await captureScreen(page, 'portfolio-next-page-loading', { subject: spinner });

  outage.failRequests();
  await captureScreen(page, 'portfolio-next-page-error', {
    subject: page.getByRole('button', { name: 'Retry' }),
  });
});
