import { runExpo } from './expo';

// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

await runExpo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  'dist-phones',
  ...bytecode,
]);
