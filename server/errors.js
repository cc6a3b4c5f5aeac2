import { ValidationError } from 'yup';

export class ApiError extends Error {
  constructor(status, code, message, cause) {
    super(message, { cause });
    this.status = status;
    this.code = code;
  }
}

export const badRequest = (message) => new ApiError(400, 'bad_request', message);

export const notFound = (message) => new ApiError(404, 'not_found', message);

export const notSignedIn = () => new ApiError(401, 'unauthorized', 'Sign in again.');

export const tooLarge = (message) => new ApiError(413, 'too_large', message);

/** A request's JSON body, checked against a yup object schema. */
export function bodyOf(req, schema) {
  if (req.body?.constructor !== Object)
    throw badRequest('Send a JSON object, as application/json.');
  return schema.validateSync(req.body, { strict: true });
}

function asApiError(error) {
  if (error instanceof ApiError) return error;
  if (ValidationError.isError(error)) return badRequest(error.message.slice(0, 300));
  if (error.type === 'entity.too.large')
    return tooLarge(`The request is over ${error.limit} bytes.`);
  if (error.type === 'entity.parse.failed') return badRequest("The request isn't valid JSON.");
  if (error.status >= 400 && error.status < 500)
    return new ApiError(error.status, 'bad_request', error.message);
  return new ApiError(500, 'internal', 'Something went wrong on the server.', error);
}

export function answerWithError(error, req, res, _next) {
  const { status, code, message, cause } = asApiError(error);
  // pino-http logs this with the request.
  if (status >= 500) res.err = cause;
  // Half a reply must not pass for a whole one.
  if (res.headersSent) return res.destroy();
  res.status(status).json({ error: { code, message } });
}
