import { z } from 'zod';

// zod tries `eval` as it builds its first schema, which the web app's security policy reports.
z.config({ jitless: true });
