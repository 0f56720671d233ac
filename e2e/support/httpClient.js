import { create } from 'axios';

function throwRequestError({ config, message, response }) {
  const outcome = response ? `${response.status} ${JSON.stringify(response.data)}` : message;
  const error = new Error(`${config.method.toUpperCase()} ${config.url} failed: ${outcome}`);
  throw Object.assign(error, { status: response?.status, body: response?.data });
}

/** Returns an axios instance that resolves to the response body. An error has `status` and `body`. */
export function createHttpClient(baseURL, token) {
  const client = create({
    baseURL,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    proxy: false,
  });
  client.interceptors.response.use((response) => response.data, throwRequestError);
  return client;
}

export function createApiClient(token) {
  return createHttpClient(process.env.E2E_API_URL, token);
}

/** The back-office tool's client: `operations.patch('/operations/agents/<id>', { status })`. */
export const operations = createApiClient(process.env.E2E_OPERATIONS_KEY);
