import {
  createPartner,
  createProperty,
  expect,
  failRequests,
  NEXT_PAGE_URL,
  openTab,
  scrollListTo,
  test,
} from './support';

function getCards(page) {
  return page.getByRole('button', { name: '/ month' });
}

async function openPortfolio(openApp, propertyFields, options) {
  const partner = await createPartner();
  for (const fields of propertyFields) await createProperty(partner, fields);
  const page = await openApp(partner, options);
  await openTab(page, 'Portfolio');
  return page;
}

test('the district and rooms filters combine', async ({ openApp }) => {
  const page = await openPortfolio(openApp, [
    { title: 'Matching flat', district: 'Kamppi', rooms: 3 },
    { title: 'Smaller flat', district: 'Kamppi', rooms: 1 },
    { title: 'Distant flat', district: 'Kallio', rooms: 3 },
  ]);

  await page.getByRole('button', { name: 'District' }).click();
  await page.getByRole('radio', { name: 'Kamppi' }).click();
  await page.getByRole('button', { name: 'Show 2 properties' }).click();
  await page.getByRole('button', { name: 'Rooms', exact: true }).click();
  await page.getByRole('radio', { name: '3 rooms' }).click();
  await page.getByRole('button', { name: 'Show 1 property' }).click();

  await expect(getCards(page)).toHaveText([/Matching flat/]);
});

test('the rent filter reads amounts as typed on a German phone', async ({ openApp }) => {
  const page = await openPortfolio(
    openApp,
    [{ rent: 850.49 }, { rent: 850.5, title: 'Matching flat' }, { rent: 1200.01 }],
    { locale: 'de-DE' },
  );

  await page.getByRole('button', { name: 'Rent', exact: true }).click();
  await page.getByRole('textbox', { name: 'Minimum' }).pressSequentially('850,50');
  await page.getByRole('textbox', { name: 'Maximum' }).pressSequentially('1.200');
  await page.getByRole('button', { name: 'Show 1 property' }).click();

  await expect(getCards(page)).toHaveText([/Matching flat/]);
});

test('sorting by lowest rent reorders the list', async ({ openApp }) => {
  const page = await openPortfolio(openApp, [{ rent: 800 }, { rent: 700 }, { rent: 900 }]);

  await page.getByRole('button', { name: 'Sort' }).click();
  await page.getByRole('radio', { name: 'Lowest rent first' }).click();

  await expect(getCards(page)).toHaveText([/€700/, /€800/, /€900/]);
});

test.describe('pagination', () => {
  function buildFlats(flatCount) {
    return Array.from({ length: flatCount }, (_, index) => ({ title: `Flat ${index}` }));
  }

  test('scrolling loads the pages after the first', async ({ openApp }) => {
    const page = await openPortfolio(openApp, buildFlats(42));

    await scrollListTo(page, page.getByText('Flat 0'));

    await expect(page.getByLabel('More properties on the way')).toBeHidden();
  });

  test('Retry loads a page that failed', async ({ openApp }) => {
    const page = await openPortfolio(openApp, buildFlats(21), {
      beforeLoad: (newPage) => failRequests(newPage, NEXT_PAGE_URL),
    });
    const retryButton = page.getByRole('button', { name: 'Retry' });
    await scrollListTo(page, retryButton);
    await page.unroute(NEXT_PAGE_URL);

    await retryButton.click();

    await expect(page.getByText('Flat 0')).toBeVisible();
  });
});
