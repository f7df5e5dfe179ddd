import * as z from 'zod';

const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'] as const;
const proxyAddress = z.union([
  z.enum(PROXY_RANGE_NAMES),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

/** Each description ends the sentence "It must be …". */
const settingsSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/ })
    .describe("PostgreSQL's address, like postgres://user:password@localhost:5432/rovedesk"),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./ })
    .describe("the mail server's address, like smtps://user:password@mail.example.com:465"),
  MAIL_FROM: z
    .string()
    .regex(/^([^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/)
    .describe('the sender of all mail, like Support <support@example.com>'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform((address) => new URL(address))
    .refine((url) => url.href === `${url.origin}/`)
    .transform((url) => url.origin)
    .describe('the address that people open, with no path, like https://help.example.com'),
  HOST: z.string().default('localhost').describe('the address to listen on'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000).describe('a port, like 3000'),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim().toLowerCase()))
    .pipe(z.array(proxyAddress))
    .default([])
    .describe("your proxies' addresses or ranges, like loopback or 10.0.0.0/8,192.168.1.5"),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['info', 'warn', 'error', 'silent']))
    .default('info')
    .describe('info, warn, error or silent'),
  WEB_ROOT: z.string().default('mobile/dist').describe("the web app's folder"),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names each bad setting, and never its value, which may hold a password. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const { data, error } = settingsSchema.safeParse(given);
  if (!error) return data;

  const problems = Object.entries(settingsSchema.shape)
    .filter(([name]) => error.issues.some(({ path }) => path[0] === name))
    .map(
      ([name, { description }]) =>
        `${name} is ${given[name] ? 'not valid' : 'missing'}. It must be ${description}`,
    );
  throw new Error(problems.join('\n'));
}
