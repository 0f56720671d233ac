// A reply is `{ status, body, headers }`. The default status is 200.

export function buildErrorReply(status, code, fields) {
  return { status, body: { code, detail: `The fake API replied with code=${code}`, ...fields } };
}

export function buildHtmlReply(title) {
  return { body: `<!doctype html><html><head></head><body><h1>${title}</h1></body></html>` };
}

/** Thrown by a route handler to send an error reply. */
export class HttpError extends Error {
  constructor(status, code, fields) {
    super(code);
    this.reply = buildErrorReply(status, code, fields);
  }
}

/** Returns one page of `items`. A cursor is the index of the page's first item. */
export function buildPage(items, { cursor = 0, limit = 20 }) {
  const endIndex = Number(cursor) + Number(limit);
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

export function getRecord(records, id) {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new HttpError(404, 'not_found');
  return record;
}
