import { apiErrorSchema, ERROR_STATUS } from '@pressleaf/core/api';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { services } from '../../domain/services';
import { currentToken, endSession } from '../session/sessionState';
import { ApiError, OfflineError } from './errors';

const CALL_TIMEOUT_MS = 15_000;

/** What a proxy answers when the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

/** The reply schema of a route that answers 204. A page in its place, such as a proxy's, is no success. */
export const noReply = z.literal('').transform((): void => undefined);

/** The server's `…Url`s are relative to its address when they start with a slash. */
export const absoluteUrl = (url: string): string => (url.startsWith('/') ? services().config.apiUrl + url : url);

export function bearerHeaders(token = currentToken()): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** An image source for a picture that only its owner or a moderator may see. */
export const privatePicture = (url: string): { uri: string; headers: Record<string, string> } => ({
  uri: absoluteUrl(url),
  headers: bearerHeaders(),
});

async function call<Reply>(
  request: AxiosRequestConfig,
  schema: z.ZodType<Reply>,
  token = currentToken(),
): Promise<Reply> {
  const { status, data } = await axios
    .request<unknown>({
      ...request,
      baseURL: services().config.apiUrl,
      headers: bearerHeaders(token),
      timeout: CALL_TIMEOUT_MS,
      validateStatus: null,
    })
    .catch((cause: unknown) => {
      throw isAxiosError(cause) ? new OfflineError(cause.message) : cause;
    });
  if (status < 300) return schema.parse(data);

  // A late refusal of an old token must not end a newer session.
  if (status === ERROR_STATUS.signed_out && token !== null && token === currentToken()) {
    await endSession({ expired: true });
  }
  const refusal = apiErrorSchema.safeParse(data);
  if (refusal.success) throw new ApiError(refusal.data);
  const message = `${request.method} ${request.url} answered ${status}`;
  throw GATEWAY_STATUSES.includes(status) ? new OfflineError(message) : new Error(message);
}

type Read = <Reply>(url: string, reply: z.ZodType<Reply>, params?: object) => Promise<Reply>;
type Write = <Reply>(url: string, reply: z.ZodType<Reply>, body?: object) => Promise<Reply>;

/** Each call gives the parsed reply, or rejects with an OfflineError or an ApiError. */
export const api: Record<'get' | 'delete', Read> & Record<'post' | 'put' | 'patch', Write> = {
  get: (url, reply, params) => call({ method: 'GET', url, params }, reply),
  delete: (url, reply, params) => call({ method: 'DELETE', url, params }, reply),
  post: (url, reply, data) => call({ method: 'POST', url, data }, reply),
  put: (url, reply, data) => call({ method: 'PUT', url, data }, reply),
  patch: (url, reply, data) => call({ method: 'PATCH', url, data }, reply),
};

/** The one call that is made for a session other than the current one. */
export const closeSession = (token: string): Promise<void> =>
  call({ method: 'POST', url: '/auth/signout' }, noReply, token);
