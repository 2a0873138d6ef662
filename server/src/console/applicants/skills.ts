import { SKILL_VARIANTS } from '@student-career/contract/catalogue/skills';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/conditions';

const VARIANTS = new Map(Object.entries(SKILL_VARIANTS));

/** In lower case, as `applicants.skills` holds them. */
export const spellingsOf = (skill: string): string[] =>
  [skill, ...(VARIANTS.get(skill) ?? [])].map((spelling) => spelling.toLowerCase());

export const skillsHeld = (asked: string[], own: string[]): string[] =>
  asked.filter((skill) => own.some((held) => spellingsOf(skill).includes(held.toLowerCase())));

/** The skills that each listing requires or prefers. */
export const readListingSkills = async (
  ctx: Context,
  listingIds: string[],
): Promise<Map<string, string[]>> => {
  const listings = await ctx.db
    .selectFrom('opportunities')
    .select([
      'id',
      sql<
        string[]
      >`jsonb_path_query_array(facts, '$[*] ? (@.topic == "skill" || @.topic == "preferredSkill").value')`.as(
        'skills',
      ),
    ])
    .where(isAnyOf('id', listingIds))
    .execute();
  return new Map(listings.map(({ id, skills }) => [id, [...new Set(skills)]]));
};
