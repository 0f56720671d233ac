import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  fakeApi,
  fillFields,
  getAccount,
  goOffline,
  navigateTo,
  pressButton,
  renderApp,
} from '../../../../dev/jest';

const getPartner = () => getAccount(fakeApi.state, 'partner');

async function openScreen(routeName) {
  const user = await renderApp('partner');
  await navigateTo(routeName);
  return user;
}

test('a switch saves its notification preference', async () => {
  await openScreen('Profile');

  await fireEvent(screen.getByLabelText('Payouts'), 'valueChange', false);

  await waitFor(() => expect(getPartner().agent.notificationPreferences.payouts).toBe(false));
});

test('a setting reverts when its save fails', async () => {
  const user = await openScreen('Profile');
  await goOffline();
  await pressButton(user, /Reminder time/);

  await user.press(await screen.findByRole('radio', { name: /1 hour before/ }));

  await screen.findByText("Your change wasn't saved");
  expect(await screen.findByRole('button', { name: /30 minutes before/ })).toBeOnTheScreen();
});

test('the chosen reminder time is saved', async () => {
  const user = await openScreen('Profile');
  await pressButton(user, /Reminder time/);

  await user.press(await screen.findByRole('radio', { name: /1 hour before/ }));

  await waitFor(() =>
    expect(getPartner().agent.notificationPreferences.reminderLeadMinutes).toBe(60),
  );
});

test('an emptied public email is cleared', async () => {
  getPartner().agent.publicEmail = 'aino@doorfolio.example';
  const user = await openScreen('ContactDetails');

  await fillFields(user, { 'Public email (optional)': ' ' });
  await pressButton(user, 'Save');

  await screen.findByText('Contact details saved');
  expect(getPartner().agent.publicEmail).toBeNull();
});

test('the IBAN is grouped while it is typed', async () => {
  const user = await openScreen('PayoutAccount');

  await user.type(await screen.findByLabelText('New IBAN'), 'nl92test00');

  expect(screen.getByLabelText('New IBAN')).toHaveDisplayValue('NL92 TEST 00');
});

test('a new account holder keeps the saved IBAN', async () => {
  const { iban } = getPartner().agent;
  const user = await openScreen('PayoutAccount');

  await fillFields(user, {
    'Account holder': 'Korhonen Oy',
    'Your Doorfolio password': getPartner().password,
  });
  await pressButton(user, 'Save');

  await screen.findByText('Payout account saved');
  expect(getPartner().agent).toMatchObject({ payoutHolder: 'Korhonen Oy', iban });
});

test('a wrong password keeps the typed IBAN', async () => {
  const user = await openScreen('PayoutAccount');

  await fillFields(user, { 'New IBAN': 'NL92TEST0000123456', 'Your Doorfolio password': 'wrong' });
  await pressButton(user, 'Save');

  await screen.findByText("That isn't your current password.");
  expect(screen.getByLabelText('New IBAN')).toHaveDisplayValue('NL92 TEST 0000 1234 56');
});

test('account deletion with a wrong password is refused', async () => {
  const user = await openScreen('DeleteAccount');

  await fillFields(user, { Password: 'wrong' });
  await pressButton(user, 'Delete account');
  await pressButton(user, 'Delete permanently');

  expect(await screen.findByText("That isn't your current password.")).toBeOnTheScreen();
});
