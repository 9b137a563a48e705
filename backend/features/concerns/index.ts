import { z } from 'zod';
import { joinConcerns, recordReply, Refusal, worstFirst } from '@patrol/core';
import type { Deps } from '../../deps';
import type { Feature } from '../../feature';
import type { Api } from '../../http/api';
import { parseBody, recordsOf } from '../../records/rows';
import type { KindRules } from '../../records/rule';
import { bringForward, reviewDueWatches, SOON_MS, watchWrites } from './watches';

const concern: KindRules<'concern'> = {
  async change() {
    throw new Refusal('forbidden', 'Only the server raises a concern. A supervisor answers it.');
  },
  returned: {
    join: async (_writer, { first, second }) => joinConcerns(first, second),
    // Its cause may have ended since, or never come back.
    afterwards: async (writer, { after }) =>
      after && bringForward(writer, new Map([[after.watch, writer.now]])),
  },
};

function routes(api: Api, deps: Deps): void {
  api.get(
    '/concerns',
    {
      config: { access: 'supervisor', reply: z.object({ concerns: z.array(recordReply) }) },
      schema: { summary: 'The open concerns, worst first' },
    },
    async () => {
      // So that a caller sees what its own last change has raised or ended.
      await reviewDueWatches(deps, SOON_MS);
      const rows = await recordsOf(deps.db, 'concern').where('open_until', '>', 0).execute();
      return {
        concerns: rows.map(({ body }) => parseBody<'concern'>(body ?? '')).sort(worstFirst),
      };
    },
  );
}

export const concerns = {
  kinds: { concern },
  afterWrites: watchWrites,
  chore: reviewDueWatches,
  routes,
} satisfies Feature;
