import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Image } from 'expo-image';
import { Image as NativeImage } from 'react-native';

import {
  addAssignment,
  addVisit,
  buildErrorReply,
  fakeApi,
  goOffline,
  navigateTo,
  renderApp,
} from '../../../../dev/jest';
import { navigationRef } from '../../../navigation/navigationRef';
import { readAssetBytes } from '../../../services/deviceFiles';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

const IMAGE = {
  id: 'image-1',
  thumbnailUrl: '/thumbnail.webp',
  cardUrl: '/card.webp',
  fullUrl: '/full.webp',
};

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name, disabled: false }));
}

async function openScreen(routeName, params) {
  const user = await renderApp('partner');
  await navigateTo(routeName, params);
  return user;
}

function openDetail(property) {
  return openScreen('PropertyDetail', { propertyId: property.id });
}

/** Finds an element that has no role or text, such as a WebView or an Image. */
function findElement(predicate) {
  return waitFor(() => {
    const [element] = screen.root.queryAll(predicate);
    expect(element).toBeDefined();
    return element;
  });
}

describe('visits', () => {
  function failVisitRequests() {
    fakeApi.forceReplies('GET /visits', buildErrorReply(422, 'validation_failed'));
  }

  test("come before the earnings estimate on the partner's own property", async () => {
    await openDetail(fakeApi.state.assignments[0].property);
    await screen.findByText('Upcoming visits');

    const [firstText, secondText] = screen.getAllByText(/Upcoming visits|You would earn/);

    expect(firstText).toHaveTextContent('Upcoming visits');
    expect(secondText).toHaveTextContent(/You would earn/);
  });

  test('that fail to load are reported on Property Detail', async () => {
    failVisitRequests();

    await openDetail(fakeApi.state.assignments[0].property);

    expect(await screen.findByText("We couldn't load your visits")).toBeOnTheScreen();
  });

  test('that fail to load are reported on My Properties', async () => {
    failVisitRequests();

    await openScreen('MyProperties');

    await screen.findByText('2 of 30 properties');
    expect(await screen.findByText("We couldn't load your visits")).toBeOnTheScreen();
  });
});

describe('the Access Code button', () => {
  test('opens the visit whose window is open', async () => {
    const user = await openDetail(fakeApi.state.assignments[0].property);

    await pressButton(user, 'Access Code');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'AccessCode',
      params: { visitId: fakeApi.state.visits[0].id },
    });
  });

  test('says "Available from" before the window of the next visit', async () => {
    const { property } = addAssignment(fakeApi.state);
    addVisit(fakeApi.state, { propertyId: property.id, start: '2027-06-15T15:00:00+02:00' });
    const user = await openDetail(property);

    await pressButton(user, 'Access Code');

    expect(await screen.findByText('Available from 14:45')).toBeOnTheScreen();
  });

  test('offers New visit when the property has no visit', async () => {
    const { property } = addAssignment(fakeApi.state);
    const user = await openDetail(property);
    await pressButton(user, 'Access Code');
    await screen.findByText('Book a visit first');

    await pressButton(user, 'New visit');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'VisitForm',
      params: { propertyId: property.id },
    });
  });

  test('offers to call operations when the property has no lock', async () => {
    const { property } = fakeApi.state.assignments[0];
    property.lockId = null;
    const user = await openDetail(property);

    await pressButton(user, 'Access Code');

    expect(await screen.findByRole('button', { name: 'Call operations' })).toBeOnTheScreen();
  });

  test('is absent for a leased property', async () => {
    await openDetail(fakeApi.state.assignments[1].property);

    await screen.findByText('Lease signed');

    expect(screen.queryByRole('button', { name: 'Access Code' })).not.toBeOnTheScreen();
  });
});

test('an assignment that ended without a lease is shown as withdrawn', async () => {
  const [assignment] = fakeApi.state.assignments;
  Object.assign(assignment, { state: 'ended', endedAt: assignment.reservedAt });

  await openDetail(assignment.property);

  expect(await screen.findByText(/withdrawn before a lease was signed/)).toBeOnTheScreen();
});

test('the address button copies the address with its city', async () => {
  const user = await openDetail(fakeApi.state.properties[0]);

  await pressButton(user, /^Copy address/);

  expect(setStringAsync).toHaveBeenCalledWith('Fleminginkatu 12 A 7, Helsinki');
});

describe('photos of an assigned property', () => {
  beforeEach(() => {
    jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
    jest.spyOn(Image, 'getCachePathAsync').mockResolvedValue('/cache/card');
    // The photo viewer calls this method, which React Native's Jest preset does not mock.
    jest
      .spyOn(NativeImage, 'getSizeWithHeaders')
      .mockImplementation((uri, headers, onSuccess) => onSuccess(1080, 720));
    fakeApi.state.assignments[0].property.images = [IMAGE];
  });

  test('are prefetched to the disk cache at startup', async () => {
    const expectedUrls = [IMAGE.thumbnailUrl, IMAGE.cardUrl].map(
      (path) => process.env.EXPO_PUBLIC_API_URL + path,
    );

    await renderApp('partner');

    await waitFor(() => expect(Image.prefetch).toHaveBeenCalledWith(expectedUrls, 'disk'));
  });

  test('open from the disk cache while offline', async () => {
    const user = await openDetail(fakeApi.state.assignments[0].property);
    await screen.findByText('Upcoming visits');
    await goOffline();

    await pressButton(user, 'Open photo 1 of 1');

    expect(
      await findElement((element) => element.props.source?.uri === 'file:///cache/card'),
    ).toBeOnTheScreen();
  });
});

describe('the map', () => {
  async function openWebView() {
    await openScreen('PropertyMap', { propertyId: fakeApi.state.properties[0].id });
    return findElement((element) => element.type === 'RNCWebView');
  }

  test('offers Retry when the tile archive cannot be read', async () => {
    readAssetBytes.mockRejectedValueOnce(new Error('The file does not exist'));
    const webView = await openWebView();
    const data = JSON.stringify({ type: 'read', requestId: 0, offset: 0, length: 127 });

    await fireEvent(webView, 'message', { nativeEvent: { data } });

    expect(await screen.findByText("We couldn't show the map.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
