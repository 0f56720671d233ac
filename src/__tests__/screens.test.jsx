import { screen, waitFor } from '@testing-library/react-native';

import { fakeApi, getAccount, navigateTo, renderApp, TRAINING_MODULES } from '../../dev/jest';
import { navigationRef } from '../navigation/navigationRef';

// A screen is `{ routeName, expectedText, getParams }`. `getParams` takes the fake API's state.
const SIGNED_OUT_SCREENS = [
  { routeName: 'Welcome', expectedText: 'Become a partner' },
  { routeName: 'SignIn', expectedText: 'Welcome back' },
  { routeName: 'CreateAccount', expectedText: '1. Apply' },
  { routeName: 'ForgotPassword', expectedText: 'Send code', getParams: () => ({ email: '' }) },
  {
    routeName: 'ResetPassword',
    expectedText: '6-digit code',
    getParams: (state) => ({ email: state.accounts[0].email }),
  },
  { routeName: 'PrivacyNotice', expectedText: 'Privacy' },
];

const PROFILE_SCREENS = [
  { routeName: 'Profile', expectedText: 'Sign out' },
  { routeName: 'ContactDetails', expectedText: 'On your listings' },
  { routeName: 'PayoutAccount', expectedText: 'Account holder' },
  { routeName: 'Security', expectedText: 'This phone' },
  { routeName: 'ChangePassword', expectedText: 'Current password' },
  { routeName: 'Privacy', expectedText: 'Export my data' },
  { routeName: 'PrivacyNotice', expectedText: 'Privacy' },
  { routeName: 'DeleteAccount', expectedText: 'What stays on record' },
];

const APPLICANT_SCREENS = [
  // Application
  { routeName: 'ApplicationStatus', expectedText: 'Your application' },
  {
    routeName: 'Lesson',
    expectedText: 'Mark complete',
    getParams: () => ({ moduleId: TRAINING_MODULES[0].id }),
  },
];

const PARTNER_SCREENS = [
  // Home
  { routeName: 'Tabs', expectedText: 'Home' },
  { routeName: 'Home', expectedText: 'Next visit' },

  // Access codes and notifications
  {
    routeName: 'AccessCode',
    expectedText: 'Valid today, 09:55 – 10:55',
    getParams: (state) => ({ visitId: state.visits[0].id }),
  },
  { routeName: 'Notifications', expectedText: 'No notifications yet' },

  // Properties
  { routeName: 'Portfolio', expectedText: '3 available in Helsinki' },
  { routeName: 'MyProperties', expectedText: '2 of 30 properties' },
  {
    routeName: 'PropertyDetail',
    expectedText: 'Upcoming visits',
    getParams: (state) => ({ propertyId: state.assignments[0].propertyId }),
  },
  {
    routeName: 'PropertyMap',
    expectedText: 'Kallio, Helsinki',
    getParams: (state) => ({ propertyId: state.properties[0].id }),
  },

  // Visits
  { routeName: 'Agenda', expectedText: 'Today · 2 visits' },
  { routeName: 'VisitForm', expectedText: 'Save visit' },
  {
    routeName: 'VisitDetail',
    expectedText: 'How did it go?',
    getParams: (state) => ({ visitId: state.visits[0].id }),
  },

  // Earnings
  { routeName: 'Earnings', expectedText: '50% of €500.00' },
];

function getRegisteredRouteNames({ routeNames, routes }) {
  const nestedStates = routes.map((route) => route.state).filter(Boolean);
  return [...routeNames, ...nestedStates.flatMap(getRegisteredRouteNames)];
}

describe.each([
  { role: 'signed out', accountName: undefined, screens: SIGNED_OUT_SCREENS },
  {
    role: 'applicant',
    accountName: 'training',
    screens: [...APPLICANT_SCREENS, ...PROFILE_SCREENS],
  },
  { role: 'partner', accountName: 'partner', screens: [...PARTNER_SCREENS, ...PROFILE_SCREENS] },
])('$role', ({ accountName, screens }) => {
  test.each(screens)('$routeName renders', async ({ routeName, expectedText, getParams }) => {
    await renderApp(accountName);

    await navigateTo(routeName, getParams?.(fakeApi.state));

    await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
    expect(screen.queryByText(/Something went wrong|We couldn't load/)).not.toBeOnTheScreen();
  });

  test('every registered route is listed in this file', async () => {
    const listedRouteNames = screens.map(({ routeName }) => routeName);

    await renderApp(accountName);

    const registeredRouteNames = getRegisteredRouteNames(navigationRef.getRootState());
    expect(registeredRouteNames.filter((name) => !listedRouteNames.includes(name))).toEqual([]);
  });
});

test('Registration renders for an account without an agent', async () => {
  getAccount(fakeApi.state, 'applied').agent = null;

  await renderApp('applied');

  expect(await screen.findByText('Tell us about yourself')).toBeOnTheScreen();
});
