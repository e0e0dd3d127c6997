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

const environmentSchema = z
  .object({
    DATABASE_URL: needed,
    TOKEN_SECRET: needed.min(32, 'needs 32 characters or more'),
    FILES_DIR: needed,
    PUBLIC_URL: z.url({
      protocol: /^https?$/,
      error: 'must be an address such as https://lab.example.com',
    }),
    PORT: z.coerce.number('must be a number').int().min(0).max(65535).default(3000),
    HOST: z.string().optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
      .optional(),
    MAIL_FROM: z.string().optional(),
    NEW_LABS: z.enum(['open', 'closed'], 'must be open or closed').default('open'),
  })
  .refine((values) => !values.SMTP_URL || values.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is needed with SMTP_URL',
  });

/** Throws one message that names every missing or weak setting. */
export function readEnvironment(
  environment: NodeJS.ProcessEnv,
): z.output<typeof environmentSchema> {
  const parsed = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (parsed.success) return parsed.data;
  throw new Error(
    parsed.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`).join('\n'),
  );
}
