import type { KnipConfig } from 'knip';

export default {
  // One function may have two names that say different things.
  exclude: ['duplicates'],
  workspaces: {
    '.': { entry: ['bench/bare-server.ts', 'trials/support/own-entry.mjs'] },
    'apps/pontiva': {
      entry: ['metro.config.js', '**/*.web.{ts,tsx}', '**/*.test.ts'],
      // Knip takes every Expo app to update over the air.
      ignoreDependencies: ['expo-updates'],
    },
    'apps/server': {
      entry: ['**/*.test.ts'],
      // Its font files are found by a path made at run time.
      ignoreDependencies: ['@expo-google-fonts/inter'],
    },
    'lib/contract': { includeEntryExports: true },
    'lib/domain': { entry: ['**/*.test.ts'], includeEntryExports: true },
    // Only the generated hooks import it, and they are not in git.
    'lib/queries': { ignoreDependencies: ['@tanstack/react-query'] },
  },
} satisfies KnipConfig;
