import express, { type Express, type RequestHandler } from 'express';
import type { Runtime } from '../core/context';
import { answerWithProblem } from '../middlewares/problems';
import { requestLog } from '../middlewares/request-log';
import { protectiveHeaders } from '../middlewares/security-headers';
import { apiRouter } from './api-router';

export function httpApp(runtime: Runtime, webApp?: RequestHandler): Express {
  const app = express();
  const { publicUrl, trustedProxies = [] } = runtime.settings;
  app.disable('x-powered-by').disable('etag').set('trust proxy', trustedProxies);
  app.use(protectiveHeaders(publicUrl));
  app.use('/api', requestLog(runtime.log), apiRouter(runtime));
  if (webApp) app.use(webApp);
  app.use(answerWithProblem(runtime.log));
  return app;
}
