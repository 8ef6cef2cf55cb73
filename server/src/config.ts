import { z } from 'zod';

import { StartupError } from './startup-error.ts';

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const listsProxies = (text: string) =>
  text.split(',').every((entry) => proxy.safeParse(entry.trim()).success);

const environment = z.object({
  DATABASE_URL: z
    .string('is needed, like postgres://user:password@host:5432/database')
    .regex(/^postgres(ql)?:\/\//),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  APP_SECRET: z.string('is needed, with 32 characters or more').min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'is needed, like smtps://user:password@host' }),
  MAIL_FROM: z.string('is needed, like care@example.org').min(3),
  PRIVACY_CONTACT: z.string().min(3).optional(),
  TRUST_PROXY: z
    .string()
    .refine(listsProxies, 'must list addresses or ranges, like 127.0.0.1,10.0.0.0/8')
    .optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

export type Config = z.output<typeof environment>;
export type Settings = Partial<Record<keyof Config, string>>;

export function parseConfig(settings: Settings): Config {
  const given = Object.entries(settings).filter(([, value]) => value !== '');
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (data) return data;
  const problems = error.issues.map((issue) => `${issue.path.join()} ${issue.message}`);
  throw new StartupError(`Check the settings: ${problems.join('; ')}.`);
}

export function readConfig(defaults: Settings = {}): Config {
  return parseConfig({ ...defaults, ...process.env });
}
