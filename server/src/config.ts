import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';

import type { AppOptions } from './app';
import type { SmtpSettings } from './mailer';

type Environment = Record<string, string | undefined>;

interface Config extends Omit<AppOptions, 'database' | 'mailer'> {
  databaseUrl: string;
  poolSize: number;
  host: string;
  port: number;
  smtp?: SmtpSettings;
}

function wholeNumber(min: number, max: number): z.ZodType<number, string> {
  const rule = `must be a whole number from ${min} to ${max}`;
  return z
    .string()
    .regex(/^\d+$/, rule)
    .transform(Number)
    .pipe(z.number(rule).min(min, rule).max(max, rule));
}

const isAddress = (text: string): boolean => z.union([z.ipv4(), z.ipv6()]).safeParse(text).success;
const isRange = (text: string): boolean =>
  z.union([z.cidrv4(), z.cidrv6()]).safeParse(text).success && !text.endsWith('/0');
/** Takes a URL's host, an address or a range. */
const isLoopback = (host: string): boolean =>
  /^(localhost|127(\.\d+){3}|\[?::1\]?)(\/\d+)?$/.test(host);

const settingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: "must be PostgreSQL's address, such as postgres://user:password@host/kadebook",
  }),
  DATABASE_POOL_SIZE: wholeNumber(1, 1000).default(10),
  HOST: z.string().refine(isAddress, 'must be an IP address').optional(),
  PORT: wholeNumber(0, 65_535).default(3000),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TLS_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine(
      (entries) => entries.every((entry) => isAddress(entry) || isRange(entry)),
      "must list the proxy's addresses or ranges, such as 127.0.0.1,10.0.0.0/8",
    )
    .optional(),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: "must be a mail server's address, such as smtps://user:password@host",
    })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an email address').optional(),
  REQUESTS_PER_MINUTE: wholeNumber(1, 100_000_000).optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'silent'], 'must be info, warn or silent').default('info'),
});

type Settings = z.infer<typeof settingsSchema>;

/** An error names the setting but never its value, which may hold a password. */
function readSettings<T>(schema: z.ZodType<T>, environment: Environment): T {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${path} ${message}`).join('; '));
}

function readCertificate({ TLS_CERT_FILE, TLS_KEY_FILE }: Settings): Config['certificate'] {
  if (!TLS_CERT_FILE && !TLS_KEY_FILE) return undefined;
  const both = 'TLS_CERT_FILE and TLS_KEY_FILE';
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) throw new Error(`${both} must be set together`);
  try {
    const certificate = { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) };
    createSecureContext(certificate);
    return certificate;
  } catch (cause) {
    throw new Error(`${both} must be a PEM certificate and its key (${(cause as Error).message})`);
  }
}

function readSmtp({ SMTP_URL: url, MAIL_FROM: from }: Settings): Config['smtp'] {
  if (url && from) return { url, from, requireTLS: !isLoopback(new URL(url).hostname) };
  if (url || from) throw new Error('SMTP_URL and MAIL_FROM must be set together');
  return undefined;
}

function chooseHost({ HOST, TLS_CERT_FILE, TLS_PROXY }: Settings): string {
  if (HOST && !isLoopback(HOST) && !TLS_CERT_FILE && !TLS_PROXY) {
    throw new Error('HOST must be a loopback address unless TLS_CERT_FILE or TLS_PROXY is set');
  }
  // A proxy on this machine is no reason to take plain HTTP from the network.
  const facesNetwork = TLS_CERT_FILE || TLS_PROXY?.some((proxy) => !isLoopback(proxy));
  return HOST ?? (facesNetwork ? '0.0.0.0' : '127.0.0.1');
}

export const readDatabaseUrl = (environment: Environment): string =>
  readSettings(settingsSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;

export const readPort = (environment: Environment): number =>
  readSettings(settingsSchema.pick({ PORT: true }), environment).PORT;

export function readConfig(environment: Environment): Config {
  const settings = readSettings(settingsSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL_SIZE,
    certificate: readCertificate(settings),
    proxies: settings.TLS_PROXY,
    host: chooseHost(settings),
    port: settings.PORT,
    smtp: readSmtp(settings),
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    logLevel: settings.LOG_LEVEL,
  };
}
