import {
  onRequest,
  type HttpsFunction,
  type HttpsOptions,
  type Request,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { ValidationError, type Schema } from 'yup';
import { HTTP_STATUS_BY_ERROR_CODE, type ApiErrorBody } from '../../../src/domain/api/errorCodes';
import { deployRegion } from '../parameters';
import { authenticateRequest, type AuthenticatedCaller } from './authenticateRequest';
import { getCallerNetwork } from './getCallerNetwork';
import { HttpError } from './HttpError';

const DEFAULT_MAX_BODY_BYTE_COUNT = 4096;
const MAX_ERROR_MESSAGE_LENGTH = 300;
const CONTENT_TYPES = { json: 'application/json', binary: 'application/octet-stream' };

interface EndpointOptions<Input> {
  /** Validates the body when `bodyFormat` is `json`, otherwise the query parameters. */
  inputSchema: Schema<Input>;
  /** The default is `json`. The method is GET for `none`, otherwise POST. */
  bodyFormat?: 'json' | 'binary' | 'none';
  maxBodyByteCount?: number;
  runtimeOptions?: HttpsOptions;
}

interface UserRequest<Input> extends AuthenticatedCaller {
  input: Input;
  bodyBytes: Buffer;
}

interface PublicRequest<Input> {
  input: Input;
  callerNetwork: string;
}

/** A `Uint8Array` result is sent as a binary body, any other result as JSON. */
type RequestHandler<T> = (request: T) => Promise<object>;

function validateBody(request: Request, contentType: string, maxByteCount: number): void {
  if (!request.is(contentType) || !request.rawBody?.length) {
    throw new HttpError('invalidRequest', `body must be non-empty ${contentType}`);
  }
  if (request.rawBody.length > maxByteCount) {
    throw new HttpError(
      'bodyTooLarge',
      `body must be at most ${maxByteCount} bytes, received ${request.rawBody.length}`,
    );
  }
}

function parseInput<Input>(request: Request, options: EndpointOptions<Input>): Input {
  const {
    inputSchema,
    bodyFormat = 'json',
    maxBodyByteCount = DEFAULT_MAX_BODY_BYTE_COUNT,
  } = options;
  if (bodyFormat !== 'none') {
    validateBody(request, CONTENT_TYPES[bodyFormat], maxBodyByteCount);
  }
  // Query parameters are strings, so only they are cast to the types of the schema.
  return bodyFormat === 'json'
    ? inputSchema.validateSync(request.body, { strict: true })
    : inputSchema.validateSync({ ...request.query });
}

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (ValidationError.isError(error)) {
    return new HttpError('invalidRequest', error.message.slice(0, MAX_ERROR_MESSAGE_LENGTH));
  }
  logger.error(error);
  return new HttpError('internal', 'the request failed on the server');
}

function createEndpoint<Input>(
  { bodyFormat, runtimeOptions }: EndpointOptions<Input>,
  handleRequest: RequestHandler<Request>,
): HttpsFunction {
  const method = bodyFormat === 'none' ? 'GET' : 'POST';
  return onRequest({ region: deployRegion, ...runtimeOptions }, async (request, response) => {
    response.set({ Allow: method, 'Cache-Control': 'no-store' });
    try {
      if (request.method !== method) {
        throw new HttpError(
          'methodNotAllowed',
          `method must be ${method}, received ${request.method}`,
        );
      }
      const result = await handleRequest(request);
      if (result instanceof Uint8Array) {
        response.type(CONTENT_TYPES.binary).end(result);
      } else {
        response.json(result);
      }
    } catch (error) {
      const { code, message } = convertToHttpError(error);
      const body: ApiErrorBody = { error: { code, message } };
      response.status(HTTP_STATUS_BY_ERROR_CODE[code]).json(body);
    }
  });
}

/** Creates an endpoint that requires the unrevoked ID token of a user with a verified e-mail. */
export function createUserEndpoint<Input>(
  options: EndpointOptions<Input>,
  handleRequest: RequestHandler<UserRequest<Input>>,
): HttpsFunction {
  return createEndpoint(options, async request => {
    const caller = await authenticateRequest(request);
    return handleRequest({
      ...caller,
      input: parseInput(request, options),
      bodyBytes: request.rawBody,
    });
  });
}

/** Creates an endpoint for signed-out callers. `handleRequest` must apply rate limits. */
export function createPublicEndpoint<Input>(
  options: EndpointOptions<Input>,
  handleRequest: RequestHandler<PublicRequest<Input>>,
): HttpsFunction {
  return createEndpoint(options, request => {
    const callerNetwork = getCallerNetwork(request.get('X-Forwarded-For'));
    return handleRequest({ input: parseInput(request, options), callerNetwork });
  });
}
