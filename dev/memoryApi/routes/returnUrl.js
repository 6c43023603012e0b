import { HttpError } from '../errors';
import { parseInput, returnUrlSchema } from '../schemas';

const ALLOWED_RETURN_URL = 'weighpoint://return';

export function parseReturnUrl(body) {
  const { returnUrl } = parseInput(returnUrlSchema, body);
  if (returnUrl !== ALLOWED_RETURN_URL) throw new HttpError(422, 'return_url_not_allowed');
  return returnUrl;
}
