import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import { launchScratchServer } from '../../../dev/scratch-server';
import { withTestKit } from './kit';

/** A real server with its own database for this test file. Each test makes its own lab in it. */
export function useTestServer(options = {}) {
  const server = {};
  beforeAll(
    async () =>
      void Object.assign(
        server,
        withTestKit(await launchScratchServer({ template: inject('template'), ...options })),
      ),
  );
  afterEach(() => server.clock.reset());
  afterAll(() => server.stop());
  return server;
}
