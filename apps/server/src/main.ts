import { startPontiva } from './start';

await startPontiva();
