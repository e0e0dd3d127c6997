import type { Request, Response } from 'express';
import type { Runtime } from '../core/context';

/** One request as HTTP has it, for the few handlers that need cookies or the address. */
export interface Visit {
  runtime: Runtime;
  request: Request;
  response: Response;
}
