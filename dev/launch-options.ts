import * as z from 'zod/mini';

import { LANGUAGES } from '@/domain/language';

import { SERVER_BEHAVIORS } from './fake-server';
import { SAMPLE_NAMES } from './sample-progress';

const launchOptionsSchema = z.object({
  sample: z.optional(z.enum(SAMPLE_NAMES)),
  lang: z._default(z.enum(LANGUAGES), 'en'),
  days: z._default(z.coerce.number(), 0),
  notifications: z._default(z.enum(['granted', 'denied']), 'granted'),
  server: z.optional(z.enum(SERVER_BEHAVIORS)),
  fontScale: z.optional(z.coerce.number()),
  api: z.optional(z.string()),
});

/** Reads the dev entry's options from the query string of the address that opened it. */
export function parseLaunchOptions(launchUrl: string | null): z.infer<typeof launchOptionsSchema> {
  return launchOptionsSchema.parse(Object.fromEntries(new URLSearchParams(launchUrl?.split('?')[1])));
}
