import type { ServerResponse } from 'node:http';
import express, { type Router } from 'express';
import serveCompressed from 'express-static-gzip';
import { contentSecurityPolicy } from 'helmet';

/** The name of every file in these folders holds a hash of its content. */
const hashedFolders = ['/_expo', '/assets'];

const contentPolicy = contentSecurityPolicy({
  // The defaults upgrade every request to HTTPS, which a lab's own network may not have.
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // The QR reader is WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    // React Native for Web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    connectSrc: ["'self'", 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
});

function setLifetime(response: ServerResponse): void {
  const hashed = hashedFolders.some((folder) => response.req.url?.startsWith(`${folder}/`));
  response.setHeader('Cache-Control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the exported web app. Any address that is not one of its files is a screen. */
export function exportedWebApp(folder: string): Router {
  const files = serveCompressed(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: { cacheControl: false, redirect: false, setHeaders: setLifetime },
  });
  return express
    .Router()
    .use(contentPolicy, files)
    .use(hashedFolders, (_request, response) => void response.sendStatus(404))
    .get('/{*screen}', (request, response, next) => {
      request.url = '/index.html';
      files(request, response, next);
    });
}
