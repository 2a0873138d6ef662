import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { Context } from '../../platform/context';
import { builtOnce } from '../../platform/database/prepared';

/** About 20 MB. */
const MAX_KEPT_MEMBERS = 200_000;

export type Roster = [userId: string, joinedSeq: number][];

const selectRosters = builtOnce((ctx, ids: string[]) =>
  ctx.db
    .selectFrom('conversations')
    .select(['id', 'rosterVersion as version'])
    .select(
      sql<Roster>`to_json(array(select json_build_array(user_id, joined_seq) from members where conversation_id = id))`.as(
        'roster',
      ),
    )
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(ids)))),
);

/** Who is in each conversation. Each is kept until something calls for a newer version. */
export class Rosters {
  private readonly kept = new LRUCache<string, { version: number; roster: Roster }>({
    maxSize: MAX_KEPT_MEMBERS,
    sizeCalculation: ({ roster }) => roster.length + 1,
  });

  constructor(private readonly ctx: Context) {}

  /** Each roster is at least as new as every version named for it. Where one is not named, it is read afresh. */
  async read(wanted: { conversationId: string; rosterVersion?: number }[]): Promise<Map<string, Roster>> {
    const rosters = new Map<string, Roster>();
    const outdated = new Set<string>();
    for (const { conversationId, rosterVersion = Infinity } of wanted) {
      const kept = this.kept.get(conversationId);
      if (kept && kept.version >= rosterVersion) rosters.set(conversationId, kept.roster);
      else outdated.add(conversationId);
    }
    for (const row of outdated.size > 0 ? await selectRosters(this.ctx, [...outdated]) : []) {
      this.kept.set(row.id, row);
      rosters.set(row.id, row.roster);
    }
    return rosters;
  }
}
