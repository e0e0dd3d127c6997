import { runExpo } from './expo';

await runExpo(['export', '--platform', 'web']);
