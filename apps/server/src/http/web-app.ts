import express, { type Router } from 'express';

/** Serves the exported web app. Any address that is not one of its files is a screen. */
export function exportedWebApp(folder: string): Router {
  const router = express.Router();
  router.use(express.static(folder));
  router.use(['/_expo', '/assets'], (_request, response) => void response.sendStatus(404));
  router.get('/{*screen}', (_request, response) =>
    response.sendFile('index.html', { root: folder }),
  );
  return router;
}
