import { z } from 'zod';
import { operation } from '../operation';

export const checkHealth = operation({
  method: 'get',
  path: '/health',
  summary: '200 when the database answers',
  roles: 'public',
  result: z.object({ status: z.literal('ok') }),
});

export const getContract = operation({
  method: 'get',
  path: '/openapi.json',
  summary: 'This document',
  roles: 'public',
  result: z.record(z.string(), z.unknown()),
});
