import { once } from 'node:events';
import { seedSmallLab } from '../../../../dev/demo/seed';
import { launchScratchServer } from '../../../../dev/scratch-server';

const testsEnded = once(process, 'disconnect');
const server = await launchScratchServer();
try {
  await seedSmallLab(server);
  process.send(server.url);
  await testsEnded;
} finally {
  await server.stop();
}
