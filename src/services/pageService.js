import escape from 'lodash/escape';

import { apiClient, getServerUrl } from './apiClient';

/** Returns the HTML page at `path`, with a base element that resolves its relative links. */
export async function fetchPage(path) {
  const { data: html } = await apiClient.get(path, { headers: { Accept: 'text/html' } });
  return html.replace('<head>', `<head><base href="${escape(getServerUrl(path))}">`);
}
