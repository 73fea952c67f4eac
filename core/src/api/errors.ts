import { z } from 'zod';

/** Every error code, with its HTTP status. */
export const ERROR_STATUS = {
  bad_request: 400,
  signed_out: 401,
  no_gems: 402,
  forbidden: 403,
  suspended: 403,
  not_found: 404,
  version_conflict: 409,
  handle_taken: 409,
  already_reviewed: 409,
  unchanged_copy: 409,
  fabric_discontinued: 409,
  price_changed: 409,
  order_changed: 409,
  too_large: 413,
  storage_full: 413,
  bad_range: 416,
  invalid_input: 422,
  wrong_code: 422,
  receipt_refused: 422,
  unknown_artwork: 422,
  not_made: 422,
  too_many_requests: 429,
  server_error: 500,
  mail_unavailable: 503,
  ordering_closed: 503,
  checkout_unavailable: 503,
  storage_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const apiErrorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as [ErrorCode, ...ErrorCode[]]),
  /** Fit to show. */
  message: z.string(),
  /** The input at fault, as a dotted path such as `address.postalCode`. */
  field: z.string().optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
