import { z } from 'zod';

const RULES = {
  release: { schema: z.url({ protocol: /^https$/ }), description: 'an HTTPS address' },
  development: { schema: z.url({ protocol: /^https?$/ }), description: 'an HTTP(S) address' },
};

/** Returns `value`, which is that of `EXPO_PUBLIC_API_URL`. Throws when it is missing or unsafe. */
export function parseApiUrl(value: string | undefined, buildType: keyof typeof RULES): string {
  const { schema, description } = RULES[buildType];
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be ${description} in a ${buildType} build, but is "${value ?? ''}"`,
    );
  }
  return result.data;
}
