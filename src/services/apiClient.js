import NetInfo from '@react-native-community/netinfo';
import { create } from 'axios';
import isPlainObject from 'lodash/isPlainObject';

import { recordServerTime } from '../stores/clockStore';
import { endSession, useSessionStore } from '../stores/sessionStore';
import ApiError from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
export const MAX_PAGE_SIZE = 200;

export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

function getAuthorizationHeader() {
  const { token } = useSessionStore.getState();
  return token && `Bearer ${token}`;
}

function addAuthorizationHeader(config) {
  config.headers.Authorization ??= getAuthorizationHeader();
  return config;
}

function addRequestTime(config) {
  config.sentAt = Date.now();
  return config;
}

function synchronizeClock({ config, headers }) {
  // A response that waited while the app was suspended has an outdated Date header.
  if (Date.now() - config.sentAt <= REQUEST_TIMEOUT_MS) recordServerTime(headers.date);
}

function handleResponse(response) {
  synchronizeClock(response);
  return response;
}

async function handleFailure({ config, message, response }) {
  if (!response) {
    NetInfo.refresh();
    throw new ApiError(null, { code: 'network_error', detail: message });
  }

  synchronizeClock(response);
  // A proxy's error page is not JSON.
  const error = new ApiError(response.status, isPlainObject(response.data) ? response.data : {});

  // A late 401 for a previous session's token must not end the current session.
  const currentHeader = getAuthorizationHeader();
  if (error.status === 401 && currentHeader && config.headers.Authorization === currentHeader) {
    await endSession('expired');
  }
  throw error;
}

// Synchronous, so a request always carries the token of the session that made it.
apiClient.interceptors.request.use(addAuthorizationHeader, null, { synchronous: true });
apiClient.interceptors.request.use(addRequestTime, null, { synchronous: true });
apiClient.interceptors.response.use(handleResponse, handleFailure);

export function setApiUrl(apiUrl) {
  apiClient.defaults.baseURL = apiUrl;
}

/** Returns the absolute URL of a server path, such as a photo's. */
export function getServerUrl(path) {
  return apiClient.getUri({ url: path });
}

/** Returns the items of every page of the list at `path`. */
export async function fetchAllPages(path, params) {
  const items = [];
  let cursor;
  do {
    const { data } = await apiClient.get(path, {
      params: { ...params, cursor, limit: MAX_PAGE_SIZE },
    });
    items.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return items;
}

/** A rejection handler that resolves a `not_found` error to null and rethrows any other. */
export function ignoreNotFound(error) {
  if (error.code !== 'not_found') throw error;
  return null;
}

/** Returns the resource at `path`, or null if it does not exist. */
export function fetchOrNull(path) {
  return apiClient.get(path).then(({ data }) => data, ignoreNotFound);
}
