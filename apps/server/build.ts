import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build, type Plugin } from 'esbuild';

// Only our own code is bundled: several libraries load native code or data from their own folders.
const librariesStayOutside: Plugin = {
  name: 'libraries-stay-outside',
  setup: (bundler) =>
    bundler.onResolve({ filter: /^[^.]/ }, ({ path, kind }) =>
      kind === 'entry-point' || path.startsWith('@pontiva/') ? undefined : { external: true },
    ),
};

await rm(new URL('dist', import.meta.url), { recursive: true, force: true });
await build({
  absWorkingDir: fileURLToPath(new URL('.', import.meta.url)),
  entryPoints: ['src/main.ts', 'src/start.ts', 'src/sign-in-code.ts', 'src/threads/entry.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  plugins: [librariesStayOutside],
});
