import { z } from 'zod';

const LOOPBACK = /^(localhost|127\.0\.0\.1|\[::1\])$/;

const name = z.string().min(1);

const providerSchema = z.object({
  issuer: name,
  audience: z.union([name.transform((one) => [one]), z.array(name).min(1)], {
    error: 'Expected a client id, or a list of them',
  }),
  jwksUri: z.union(
    [z.url({ protocol: /^https$/ }), z.url({ protocol: /^http$/, hostname: LOOPBACK })],
    { error: 'Expected an https address, or http on localhost' }
  ),
});

const PROVIDERS_HINT = 'Expected a JSON list of at least one {issuer, audience, jwksUri}';

const providersSchema = z
  .string(PROVIDERS_HINT)
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue(PROVIDERS_HINT);
      return z.NEVER;
    }
  })
  .pipe(z.array(providerSchema, PROVIDERS_HINT).min(1, PROVIDERS_HINT));

const environmentSchema = z.object({
  DATABASE_URL: z.string('Expected a postgres:// address').regex(/^postgres(ql)?:\/\//),
  OIDC_PROVIDERS: providersSchema,
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LISTEN_HOST: z.string().optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(60_000),
});

export type IdentityProvider = z.infer<typeof providerSchema>;

/** The server's settings. Constructing it throws, naming each one that is missing or wrong. */
export class Config {
  readonly databaseUrl: string;
  readonly databasePoolSize: number;
  readonly providers: IdentityProvider[];
  readonly host?: string;
  readonly port: number;
  readonly requestsPerMinute: number;

  constructor(environment: Record<string, string | undefined>) {
    const filledIn = Object.entries(environment).filter(([, value]) => value !== '');
    const { data, error } = environmentSchema.safeParse(Object.fromEntries(filledIn));
    if (error) throw new Error(`Check these settings:\n${z.prettifyError(error)}`);
    this.databaseUrl = data.DATABASE_URL;
    this.databasePoolSize = data.DATABASE_POOL_SIZE;
    this.providers = data.OIDC_PROVIDERS;
    this.host = data.LISTEN_HOST;
    this.port = data.PORT;
    this.requestsPerMinute = data.REQUESTS_PER_MINUTE;
  }
}
