import { screen } from '@testing-library/react-native';

import { buildErrorReply, fakeApi, navigateTo, pressButton, renderApp } from '../../../../dev/jest';

async function openPortfolio() {
  const user = await renderApp('partner');
  await navigateTo('Portfolio');
  return user;
}

describe('Portfolio', () => {
  test("the empty state names the agent's city", async () => {
    fakeApi.state.properties = [];

    await openPortfolio();

    expect(await screen.findByText(/New homes in Helsinki appear here/)).toBeOnTheScreen();
  });

  test('a malformed rent gets a field error', async () => {
    const user = await openPortfolio();
    await pressButton(user, 'Rent');

    await user.paste(await screen.findByLabelText('Minimum'), '1,2,3');
    await pressButton(user, 'Show properties');

    expect(await screen.findByText('Enter an amount like 1200 or 850.50.')).toBeOnTheScreen();
  });

  test('Clear filters restores the list after nothing matched', async () => {
    const user = await openPortfolio();
    await pressButton(user, 'Rent');
    await user.paste(await screen.findByLabelText('Maximum'), '10');
    await pressButton(user, 'Show 0 properties');
    await screen.findByText('Nothing matches your filters');

    await pressButton(user, 'Clear filters');

    expect(await screen.findByText('3 available in Helsinki')).toBeOnTheScreen();
  });

  test('a card opens Property Detail without waiting for the server', async () => {
    fakeApi.pauseRequests('GET /properties/:id');
    const user = await openPortfolio();

    await pressButton(user, /Bright two-room flat/);

    expect(await screen.findByText('Visits on weekdays after 09:00.')).toBeOnTheScreen();
  });
});

describe('Reserve', () => {
  async function openConfirmation() {
    const user = await openPortfolio();
    await screen.findByText('You hold 2 of 30');
    await pressButton(user, /Bright two-room flat/);
    await pressButton(user, 'Reserve exclusively');
    return user;
  }

  test("the detail becomes the partner's own before any refetch", async () => {
    const user = await openConfirmation();
    fakeApi.pauseRequests('GET /assignments');
    fakeApi.pauseRequests('GET /properties/:id');

    await pressButton(user, 'Confirm reservation');

    expect(await screen.findByText('Reserved for you')).toBeOnTheScreen();
  });

  test('a reservation whose response is lost still shows as reserved', async () => {
    const user = await openConfirmation();
    fakeApi.loseNextResponse('POST /assignments');

    await pressButton(user, 'Confirm reservation');

    expect(await screen.findByText('Reserved for you')).toBeOnTheScreen();
  });

  test('property_taken shows "Already taken"', async () => {
    const user = await openConfirmation();
    fakeApi.pauseRequests('GET /properties/:id');
    fakeApi.forceNextReply('POST /assignments', buildErrorReply(409, 'property_taken'));

    await pressButton(user, 'Confirm reservation');

    expect(await screen.findByText('Already taken')).toBeOnTheScreen();
  });

  test('a server failure shows its reason in the confirmation', async () => {
    const user = await openConfirmation();
    fakeApi.forceNextReply('POST /assignments', buildErrorReply(503, 'database_unavailable'));

    await pressButton(user, 'Confirm reservation');

    expect(await screen.findByText(/Doorfolio is unavailable right now/)).toBeOnTheScreen();
  });
});
