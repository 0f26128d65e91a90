import { z } from 'zod/v3';

import { LANGUAGES } from '@/domain/language';

import { SERVER_BEHAVIORS } from './fake-server';
import { SAMPLE_NAMES } from './sample-progress';

const launchOptionsSchema = z.object({
  sample: z.optional(z.enum(SAMPLE_NAMES)),
  lang: z.enum(LANGUAGES).default('en'),
  days: z.coerce.number().default(0),
  notifications: z.enum(['granted', 'denied']).default('granted'),
  server: z.optional(z.enum(SERVER_BEHAVIORS)),
  fontScale: z.optional(z.coerce.number()),
  api: z.optional(z.string()),
});

/** Reads the dev entry's options from the query string of the address that opened it. */
export function parseLaunchOptions(launchUrl: string | null): z.infer<typeof launchOptionsSchema> {
  return launchOptionsSchema.parse(Object.fromEntries(new URLSearchParams(launchUrl?.split('?')[1])));
}
