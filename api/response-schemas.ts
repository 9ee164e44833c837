import { z } from 'zod';

/**
 * The least that identifies each success response as the API's. A captive portal answers any
 * request with status 200 and its own page.
 */
export const RESPONSE_SCHEMAS = {
  challenge: z.object({ data: z.object({ requestId: z.string() }) }),
  session: z.object({
    data: z.object({ token: z.string(), userId: z.string(), email: z.string() }),
  }),
  noContent: z.object({ status: z.literal(204) }),
  pull: z.object({
    data: z.object({ records: z.array(z.unknown()), ts: z.number(), serverTime: z.number() }),
  }),
  push: z.object({ data: z.object({ rejected: z.array(z.unknown()) }) }),
};

export type ResponseKind = keyof typeof RESPONSE_SCHEMAS;
