import type { RequestHandler } from 'express';
import helmet from 'helmet';

const deviceAccess: RequestHandler = (_request, response, next) => {
  response.setHeader('Permissions-Policy', 'camera=(self), microphone=(), geolocation=()');
  next();
};

/** For every response. The web app and downloads each add a content policy of their own. */
export function protectiveHeaders(publicUrl: string): RequestHandler[] {
  // On plain HTTP a browser ignores the headers that need TLS, and reports them as errors.
  const overTls = publicUrl.startsWith('https:');
  return [
    helmet({
      contentSecurityPolicy: false,
      xFrameOptions: { action: 'deny' },
      strictTransportSecurity: overTls && { includeSubDomains: false },
      crossOriginOpenerPolicy: overTls,
      originAgentCluster: overTls,
    }),
    deviceAccess,
  ];
}
