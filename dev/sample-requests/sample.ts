import type { Operation, ParamsOf } from '@pontiva/contract/operation';
import type { Day } from '@pontiva/domain/calendar';
import type { z } from 'zod';
import type { Dice } from '../dice';
import type { MailCatcher } from '../mail-catcher';
import { encodeCall, resultIn, transmit, type Caller, type CallParts } from './wire';

export interface SampleServer {
  url: string;
  mail: MailCatcher;
  sql: (text: string) => Promise<unknown>;
}

export interface Person extends Caller {
  memberId: string;
  labId: string;
  email: string;
  password: string;
  refreshToken?: string;
}

/** A lab in use. Samples read its records at random, and leave them usable for the next sample. */
export interface SampleLab {
  server: SampleServer;
  dice: Dice;
  today: Day;
  admin: Person;
  technician: Person;
  clientIds: string[];
  /** Each has two stages or more. */
  serviceIds: string[];
  stageIds: string[];
  orders: { id: string; number: number; patientRef: string }[];
  invoiceIds: string[];
  paymentIds: string[];
}

type InputFor<Schema> = Schema extends z.ZodType ? z.input<Schema> & object : never;

export type ReplyTo<Stated extends Operation> = Stated extends { result: infer Schema }
  ? z.output<Schema>
  : Buffer;

export interface CallTo<Stated extends Operation> {
  /** The lab's admin, unless the operation is public. */
  by?: Caller | null;
  params?: Record<keyof ParamsOf<Stated>, string>;
  query?: InputFor<Stated['query']>;
  body?: InputFor<Stated['body']>;
  files?: File[];
}

interface SampleCall<Stated extends Operation> extends CallTo<Stated> {
  /** What must be true of the reply, beyond fitting its schema. */
  holds?: (reply: ReplyTo<Stated>) => unknown;
}

export interface Sample {
  stated: Operation;
  /** A server that was handed no such port answers 409. */
  needs?: 'pushSender' | 'scannerSourceFor';
  /** Makes whatever fresh records the call uses up, and gives a call that will succeed once. */
  prepare: (lab: SampleLab) => Promise<CallParts & { holds?: (reply: never) => unknown }>;
}

const usualCaller = ({ admin }: Pick<SampleLab, 'admin'>, { roles }: Operation): Caller | null =>
  roles === 'public' ? null : admin;

export function sample<Stated extends Operation>(
  stated: Stated,
  prepare: (
    lab: SampleLab,
  ) => SampleCall<NoInfer<Stated>> | Promise<SampleCall<NoInfer<Stated>>> = () => ({}),
  needs?: Sample['needs'],
): Sample {
  return {
    stated,
    needs,
    prepare: async (lab) => ({ by: usualCaller(lab, stated), ...(await prepare(lab)) }),
  };
}

/** Makes a call that must succeed. */
export async function callAs<Stated extends Operation>(
  { url }: SampleServer,
  by: Caller | null,
  stated: Stated,
  parts: CallTo<NoInfer<Stated>> = {},
): Promise<ReplyTo<Stated>> {
  const encoded = await encodeCall(stated, { by, ...parts });
  return resultIn(await transmit(url, encoded), encoded) as ReplyTo<Stated>;
}

export function callIn<Stated extends Operation>(
  lab: Pick<SampleLab, 'server' | 'admin'>,
  stated: Stated,
  parts?: CallTo<NoInfer<Stated>>,
): Promise<ReplyTo<Stated>> {
  return callAs(lab.server, usualCaller(lab, stated), stated, parts);
}

export const hasItems = ({ items }: { items: unknown[] }): boolean => items.length > 0;
