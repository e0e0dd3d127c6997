import type { Role } from '@pontiva/domain/vocabulary';
import type { z } from 'zod';

export const admins: readonly Role[] = ['admin'];
export const staff: readonly Role[] = ['admin', 'technician'];
export const clientUsers: readonly Role[] = ['client'];
export const adminsAndClients: readonly Role[] = ['admin', 'client'];
export const everyRole: readonly Role[] = ['admin', 'technician', 'client'];

/** Phones send this header with an upload, since React Native percent-encodes the files' names. */
export const encodedNamesHeader = 'File-Names-Encoded';

export interface UploadRule {
  field: string;
  minFiles: number;
  maxFiles: number;
  maxBytes: number;
}

/** One call of the API. Validation, the access check, OpenAPI and the app's hooks follow from it. */
export interface Operation {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Under /api. Each {placeholder} is a record's id unless `params` says otherwise. */
  path: string;
  summary: string;
  roles: readonly Role[] | 'public';
  /** A program may call it with an intake key in place of a login. */
  acceptsIntakeKey?: true;
  /** A browser may fetch it with a short-lived cookie, since a link can carry no header. */
  acceptsPass?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodObject;
  /** Takes multipart files beside the body's fields. With `minFiles: 0`, JSON works too. */
  upload?: UploadRule;
  /** Without a result or downloads, the answer is 204. */
  result?: z.ZodType;
  creates?: true;
  /** Media types of the file that it can answer with. */
  downloads?: readonly string[];
}

export function operation<const Stated extends Operation>(stated: Stated): Stated {
  return stated;
}

export const pathPlaceholder = /\{(\w+)\}/g;

type PlaceholdersOf<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Name | PlaceholdersOf<Rest>
  : never;

export type ParamsOf<Stated extends Operation> = Stated extends { params: infer Schema }
  ? z.output<Schema>
  : Record<PlaceholdersOf<Stated['path']>, string>;
export type QueryOf<Stated extends Operation> = Stated extends { query: infer Schema }
  ? z.output<Schema>
  : undefined;
export type BodyOf<Stated extends Operation> = Stated extends { body: infer Schema }
  ? z.output<Schema>
  : undefined;
/** What the server hands to the result's schema. */
export type ResultOf<Stated extends Operation> = Stated extends { result: infer Schema }
  ? z.input<Schema>
  : never;
