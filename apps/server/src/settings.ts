import { join, resolve } from 'node:path';
import { z } from 'zod';
import { isLoopback } from './http/local-url';
import { OperatorError } from './operator-error';
import { PACKAGE } from './package-info';

export interface Bucket {
  name: string;
  /** Empty, or ending in a slash. */
  prefix: string;
  endpoint: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Where files are kept: a folder's path, or a bucket. */
export type Place = string | Bucket;

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  photoStore: Place;
  backupStore: Place;
  webDir: string;
  databaseUrl: string | undefined;
  /** With no trailing slash. */
  publicUrl: string | undefined;
  smtpUrl: string | undefined;
  mailFrom: string | undefined;
  aiExtractionEnabled: boolean;
  /** `local` is open only to people at this machine, and is the default of a server that nobody else can reach. */
  signUp: 'open' | 'invited' | 'local';
  /** The addresses whose X-Forwarded-For is believed. */
  trustProxy: string[];
  requestsPerMinute: number;
  /** How many daily backups to keep. 0 takes none. */
  snapshotDays: number;
  logLevel: string;
}

export type Storage = Pick<Settings, 'dataDir' | 'databaseUrl' | 'photoStore' | 'backupStore'>;

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')], {
  error: 'must list addresses or ranges, such as "loopback" or "10.0.0.0/8"',
});

const BUCKET_ADDRESS = /^s3:\/\/([\w.-]+)\/?(.*?)\/*$/;

const place = z
  .string()
  .refine(
    (text) => !text.includes('://') || BUCKET_ADDRESS.test(text),
    'must be a folder, or like s3://bucket',
  );

const environment = z.object({
  PORT: wholeNumber(0, 65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  PHOTO_STORE: place.optional(),
  BACKUP_STORE: place.optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be like https://s3.example.com' }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  WEB_DIR: z.string().default(join(PACKAGE.root, 'dist', 'web')),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://. Leave it unset to use SQLite')
    .optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be like https://grain.example.com' }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be like smtps://user:password@host' }).optional(),
  MAIL_FROM: z.string().optional(),
  AI_EXTRACTION_ENABLED: z.stringbool({ error: 'must be true or false' }).default(true),
  SIGN_UP: z.enum(['open', 'invited'], { error: 'must be open or invited' }).optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(proxyAddress))
    .default([]),
  REQUESTS_PER_MINUTE: wholeNumber(1, 1e9).default(60_000),
  SNAPSHOT_DAYS: wholeNumber(0, 3650).default(14),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], {
      error: 'must be debug, info, warn, error or silent',
    })
    .default('info'),
});

function placeOf(text: string, given: z.infer<typeof environment>): Place {
  const [, name, folder] = BUCKET_ADDRESS.exec(text) ?? [];
  if (!name) return resolve(text);
  const {
    S3_ENDPOINT: endpoint,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = given;
  if (!endpoint || !accessKeyId || !secretAccessKey) {
    throw new OperatorError('A bucket needs S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.');
  }
  const prefix = folder ? `${folder}/` : '';
  return { name, prefix, endpoint, region: given.S3_REGION, accessKeyId, secretAccessKey };
}

function isReachable({ HOST, PUBLIC_URL, TRUST_PROXY }: z.infer<typeof environment>): boolean {
  const hosts = [HOST, ...(PUBLIC_URL ? [new URL(PUBLIC_URL).hostname] : [])];
  return TRUST_PROXY.length > 0 || !hosts.every(isLoopback);
}

/** Reads the settings from environment variables. A blank one counts as unset. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const parsed = environment.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value?.trim())),
  );
  if (!parsed.success) {
    const faults = parsed.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`);
    throw new OperatorError(faults.join('\n'));
  }
  const given = parsed.data;
  const dataDir = resolve(given.DATA_DIR);
  return {
    port: given.PORT,
    host: given.HOST,
    dataDir,
    photoStore: placeOf(given.PHOTO_STORE ?? dataDir, given),
    backupStore: placeOf(given.BACKUP_STORE ?? join(dataDir, 'snapshots'), given),
    webDir: resolve(given.WEB_DIR),
    databaseUrl: given.DATABASE_URL,
    publicUrl: given.PUBLIC_URL?.replace(/\/+$/, ''),
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM,
    aiExtractionEnabled: given.AI_EXTRACTION_ENABLED,
    signUp: given.SIGN_UP ?? (isReachable(given) ? 'invited' : 'local'),
    trustProxy: given.TRUST_PROXY,
    requestsPerMinute: given.REQUESTS_PER_MINUTE,
    snapshotDays: given.SNAPSHOT_DAYS,
    logLevel: given.LOG_LEVEL,
  };
}
