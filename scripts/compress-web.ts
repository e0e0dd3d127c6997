import path from 'node:path';
import { addCompressedCopies } from './compression';
import { appFolder } from './expo';

await addCompressedCopies(path.join(appFolder, 'dist'));
