import { z } from 'zod';

const MAX_PORT = 65_535;

/** `address` or `Display name <address>`. */
const SENDER_PATTERN = /^([^\s<>@]+@[^\s<>@]+|[^<>]*<[^\s<>@]+@[^\s<>@]+>)$/;

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./ }),
  MAIL_FROM: z.string().regex(SENDER_PATTERN),
  PORT: z.coerce.number().int().min(0).max(MAX_PORT),
  HOST: z.union([z.hostname(), z.ipv6()]).default('0.0.0.0'),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .optional(),
});

type Settings = z.infer<typeof settingsSchema>;

const EXPECTED_VALUES: Record<keyof Settings, string> = {
  DATABASE_URL: 'a URL such as postgres://user:password@host:5432/database',
  SMTP_URL: 'a URL such as smtps://user:password@host:465',
  MAIL_FROM: 'a sender such as "Boltlings <hello@example.com>"',
  PORT: `an integer in 0..${MAX_PORT}`,
  HOST: 'a host name or an IP address',
  TRUST_PROXY: 'comma-separated IP addresses or CIDR ranges',
};

/**
 * Throws an error that names every missing or invalid setting. An empty variable counts as missing.
 * The message omits the values, which may contain passwords.
 */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const values = Object.fromEntries(
    Object.keys(EXPECTED_VALUES).map((name) => [name, environment[name]?.trim() || undefined]),
  );
  const result = settingsSchema.safeParse(values);
  if (result.success) {
    return result.data;
  }
  const problems = Object.entries(EXPECTED_VALUES)
    .filter(([name]) => result.error.issues.some((issue) => issue.path[0] === name))
    .map(([name, expectedValue]) => {
      const state = values[name] === undefined ? 'missing' : 'invalid';
      return `${name} is ${state}: expected ${expectedValue}`;
    });
  throw new Error(problems.join('\n'));
}
