import { screen } from '@testing-library/react-native';

import { fakeApi, fillFields, getAccount, pressButton, renderApp } from '../../../../dev/jest';

async function fillRegistration(textByLabel) {
  getAccount(fakeApi.state, 'applied').agent = null;
  const user = await renderApp('applied');
  await fillFields(user, {
    'Full name': 'Laura Niemi',
    Phone: '+358 40 123 4567',
    City: 'Oulu',
    'Years of experience': '0',
    ...textByLabel,
  });
  return user;
}

async function consentAndSubmit(user) {
  await user.press(screen.getByRole('checkbox'));
  await pressButton(user, 'Submit application');
}

test('a registration is sent with normalized values', async () => {
  const user = await fillRegistration({ 'Full name': ' Laura Niemi ' });

  await consentAndSubmit(user);

  await screen.findByText(/You've applied/);
  expect(fakeApi.getRequests('POST /agents')[0].body).toEqual({
    fullName: 'Laura Niemi',
    phone: '+358401234567',
    city: 'Oulu',
    experienceYears: 0,
    consent: true,
  });
});

test('consent is required', async () => {
  const user = await fillRegistration();

  await pressButton(user, 'Submit application');

  expect(await screen.findByText('Tick the box to send your application.')).toBeOnTheScreen();
});

test.each(['61', '2.5', ''])('%j years of experience is refused', async (text) => {
  const user = await fillRegistration({ 'Years of experience': text });

  await consentAndSubmit(user);

  expect(await screen.findByText('Enter a whole number from 0 to 60.')).toBeOnTheScreen();
});

test('a suggested city fills the field', async () => {
  const user = await fillRegistration({ City: 'hel' });

  await pressButton(user, 'Helsinki');

  expect(screen.getByLabelText('City')).toHaveDisplayValue('Helsinki');
});

test('leaving the field with half of a city name warns that it has no properties', async () => {
  await fillRegistration({ City: 'Hel' });

  expect(await screen.findByText(/We have no properties in “Hel” yet/)).toBeOnTheScreen();
});

test('a registration whose response was lost succeeds when submitted again', async () => {
  fakeApi.loseNextResponse('POST /agents');
  const user = await fillRegistration();
  await consentAndSubmit(user);
  await screen.findByText('Connect to the internet to continue.');

  await pressButton(user, 'Submit application');

  expect(await screen.findByText(/You've applied/)).toBeOnTheScreen();
});

test('Profile is reachable before registration', async () => {
  const user = await fillRegistration();

  await pressButton(user, 'Profile');

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});
