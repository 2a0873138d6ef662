import {
  answerApplications,
  boostApplication,
  buyExtraSlot,
  createApplication,
  getApplication,
  getApplyContext,
  listApplications,
  withdrawApplication,
} from '@student-career/contract/applying/applications';
import { getQuestions, setQuestions } from '@student-career/contract/applying/screening';
import { requireVisible } from '../../catalogue/listings/detail';
import { toJson } from '../../platform/database/tables';
import { readQuestions, replaceQuestions } from './screening';

import { ownedOrganisations } from '../../catalogue/organisations/ownership';
import type { Feature } from '../../platform/feature';
import { APPLYING_EXPORT } from '../export';
import { readAllowance } from './allowance';
import { answer, refreshAnswerRecords } from './answers';
import { apply } from './apply';
import { readApplication, readApplications, readLastCv } from './read';
import { redeemBoost, redeemExtraSlot } from './redeem';
import { refundUnreviewed, withdraw } from './refunds';

export const applications: Feature = {
  routes: (api) => {
    api.handle(createApplication, ({ ctx, user, body }) => apply(ctx, user.id, body));
    api.handle(listApplications, ({ ctx, user, query }) => readApplications(ctx, user.id, query));
    api.handle(getApplication, ({ ctx, user, params }) => readApplication(ctx, user.id, params.id));
    api.handle(boostApplication, ({ ctx, user, params }) => redeemBoost(ctx, user.id, params.id));
    api.handle(buyExtraSlot, ({ ctx, user, query }) => redeemExtraSlot(ctx, user.id, query));
    api.handle(withdrawApplication, ({ ctx, user, params }) => withdraw(ctx, user.id, params.id));
    api.handle(answerApplications, ({ ctx, user, body }) => answer(ctx, user.id, body.ids, body.status));
    api.handle(getQuestions, async ({ ctx, user, params }) => {
      await requireVisible(ctx, user, params.id);
      return { questions: await readQuestions(ctx, params.id) };
    });
    api.handle(setQuestions, async ({ ctx, user, params, body }) => ({
      questions: await replaceQuestions(ctx, user.id, params.id, body),
    }));
    api.handle(getApplyContext, async ({ ctx, user }) => ({
      coins: user.coins,
      allowance: await readAllowance(ctx, user),
      lastCv: await readLastCv(ctx, user.id),
    }));
  },
  jobs: [{ name: 'refresh-answer-records', cron: '37 * * * *', run: refreshAnswerRecords }],
  sharesMedia: async (ctx, userId, url) => {
    const received = await ctx.db
      .selectFrom('applications')
      .innerJoin('opportunities', 'opportunities.id', 'applications.opportunityId')
      .select('applications.id')
      .where('cvUrl', '=', url)
      .where('applications.status', '<>', 'withdrawn')
      .where('orgId', 'in', ownedOrganisations(ctx, userId))
      .executeTakeFirst();
    return received !== undefined;
  },
  onListingsClosed: refundUnreviewed,
  forgetAccount: async (ctx, userId) => {
    await ctx.db
      .updateTable('applications')
      .set({ coverNote: '', cvUrl: null, answers: toJson([]) })
      .where('userId', '=', userId)
      .execute();
  },
  exported: APPLYING_EXPORT,
};
