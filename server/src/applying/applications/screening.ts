import type { ScreeningAnswer, setQuestions } from '@student-career/contract/applying/screening';
import type { BodyOf } from '@student-career/contract/platform/endpoint';

import { editableOrganisations } from '../../catalogue/organisations/ownership';
import { refuseConflicts } from '../../platform/changes';
import type { Context } from '../../platform/context';
import { notFound, Refusal } from '../../platform/refusal';

export const readQuestions = async (ctx: Context, listingId: string): Promise<string[]> => {
  const stored = await ctx.db
    .selectFrom('screeningQuestions')
    .select('questions')
    .where('opportunityId', '=', listingId)
    .executeTakeFirst();
  return stored?.questions ?? [];
};

export const replaceQuestions = async (
  ctx: Context,
  editorId: string,
  listingId: string,
  { questions: given, previous }: BodyOf<typeof setQuestions>,
): Promise<string[]> => {
  await ctx.db
    .selectFrom('opportunities')
    .select('id')
    .where('id', '=', listingId)
    .where('orgId', 'in', editableOrganisations(ctx, editorId))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound('listing'));
  const questions = [...new Set(given)];
  refuseConflicts({ questions: await readQuestions(ctx, listingId) }, { questions, previous });
  await ctx.db
    .insertInto('screeningQuestions')
    .values({ opportunityId: listingId, questions })
    .onConflict((conflict) => conflict.column('opportunityId').doUpdateSet({ questions }))
    .execute();
  return questions;
};

/** The answers that are not blank, in the listing's order. One to a question that it does not ask is refused. */
export const checkAnswers = async (
  ctx: Context,
  listingId: string,
  given: ScreeningAnswer[],
): Promise<ScreeningAnswer[]> => {
  const answers = given.filter(({ answer }) => answer);
  if (answers.length === 0) return [];
  const questions = await readQuestions(ctx, listingId);
  if (answers.some(({ question }) => !questions.includes(question))) {
    throw new Refusal('CONFLICT', 'The questions have changed. Check them, then submit again.');
  }
  return questions.flatMap((asked) => answers.find(({ question }) => question === asked) ?? []);
};
