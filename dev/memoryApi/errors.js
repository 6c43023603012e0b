/** An error that the router renders as the API's `{ code, message }` body. */
export class HttpError extends Error {
  constructor(status, code, headers = {}) {
    super(`The in-memory API answered ${status} ${code}`);
    this.status = status;
    this.code = code;
    this.headers = headers;
  }

  toBody() {
    return { code: this.code, message: this.message };
  }
}
