import { z } from 'zod';

export interface ServerSettings {
  databaseUrl: string;
  tokenSecret: string;
  /** The address that people open, without a trailing slash. Links in mail start with it. */
  publicUrl: string;
  port: number;
  host?: string;
  /** Runs the jobs that recur, such as the daily reminders. */
  recurringJobs: boolean;
  /** Only people with an invite can sign up. */
  closedToNewLabs?: boolean;
  /** The addresses and networks whose X-Forwarded-For is believed. */
  trustedProxies?: string[];
}

const needed = z.string('is not set').min(1, 'is not set');

const proxyAddress = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  // A network of all addresses would let anyone claim any address.
  z.union([z.cidrv4(), z.cidrv6()]).refine((network) => !network.endsWith('/0')),
]);

const environmentSchema = z
  .object({
    DATABASE_URL: needed.regex(
      /^(postgres(ql)?:\/\/|socket:|\/)/,
      'must be an address such as postgres://pontiva:PASSWORD@localhost/pontiva',
    ),
    TOKEN_SECRET: needed.min(32, 'needs 32 characters or more'),
    FILES_DIR: needed,
    PUBLIC_URL: z.url({
      protocol: /^https?$/,
      error: 'must be an address such as https://lab.example.com',
    }),
    PORT: z.coerce.number('must be a number from 0 to 65535').int().min(0).max(65535).default(3000),
    HOST: z.string().optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
      .optional(),
    MAIL_FROM: z.string().optional(),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(',').map((address) => address.trim()))
      .refine(
        (list) => list.every((address) => proxyAddress.safeParse(address).success),
        "must list the proxies' addresses, such as loopback or 10.0.0.0/24",
      )
      .optional(),
    NEW_LABS: z.enum(['open', 'closed'], 'must be open or closed').default('open'),
  })
  .refine((values) => !values.SMTP_URL || values.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is needed with SMTP_URL',
  });

export type Environment = z.output<typeof environmentSchema>;

/** Throws one message that names every missing or weak setting. */
export function readEnvironment(environment: NodeJS.ProcessEnv): Environment {
  const parsed = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (parsed.success) return parsed.data;
  throw new Error(
    parsed.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`).join('\n'),
  );
}

export function settingsFrom(environment: Environment): ServerSettings {
  return {
    databaseUrl: environment.DATABASE_URL,
    tokenSecret: environment.TOKEN_SECRET,
    publicUrl: new URL(environment.PUBLIC_URL).origin,
    port: environment.PORT,
    host: environment.HOST,
    recurringJobs: true,
    closedToNewLabs: environment.NEW_LABS === 'closed',
    trustedProxies: environment.TRUST_PROXY,
  };
}
