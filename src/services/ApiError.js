/** A failed API request. It holds no request data, so it is safe to log. */
export default class ApiError extends Error {
  /**
   * @param {number | null} status The HTTP status, or null when no response arrived.
   * @param {{ code?: string, detail?: string }} body The error body, with any extra fields.
   */
  constructor(status, body) {
    super(body.detail ?? `Request failed with status=${status}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code ?? 'unknown';
    this.body = body;
  }

  /** True when the same request may succeed later. */
  get isTransient() {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}
