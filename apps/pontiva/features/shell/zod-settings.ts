import { z } from 'zod';

// The web app's content policy forbids the eval with which zod compiles schemas, so this runs
// before any schema is made.
z.config({ jitless: true });
