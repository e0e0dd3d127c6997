import path from 'node:path';
import { appFolder, runExpo } from './expo';
import { makeInstallable } from './installable';

await runExpo(['export', '--platform', 'web']);
await makeInstallable(path.join(appFolder, 'dist'));
