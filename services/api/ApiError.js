/** The codes with which the API refuses an agent who may not record. */
export const AGENT_REFUSAL_CODES = ['agent_suspended', 'agent_not_approved'];

/** A request that did not produce the expected response from the API. */
export class ApiError extends Error {
  /**
   * @param {object} details
   * @param {string} details.code The API's error code, or `network`, `timeout` or
   *   `service_unavailable` when no response came from the API itself.
   * @param {string} details.message
   * @param {number | null} [details.status] The HTTP status, also of a proxy or a Wi-Fi login page.
   * @param {boolean} [details.isFromApi] True if the response had the API's JSON error body.
   */
  constructor({ code, message, status = null, isFromApi = false }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.isFromApi = isFromApi;
  }
}
