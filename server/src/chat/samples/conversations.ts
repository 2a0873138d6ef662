import { Readable } from 'node:stream';

import { APPLY_COST } from '@student-career/contract/applying/economy';
import sharp from 'sharp';

import { answer } from '../../applying/applications/answers';
import { apply } from '../../applying/applications/apply';
import { addCoins } from '../../people/accounts/ledger';
import type { SamplePerson } from '../../people/accounts/samples';
import { minutesEarlier } from '../../platform/backdate';
import type { Context } from '../../platform/context';
import { addToDay, localDay } from '../../platform/local-time';
import { storeUpload } from '../../platform/media/store';
import { sampleId, SampleConversation } from './builder';

const HOUR = 60;
const DAY = 24 * HOUR;

const FRIENDS: SamplePerson[] = ['student', 'mei', 'ravi', 'sade', 'tomas', 'zofia'];

/** A floor plan of a careers fair, with one stand marked. */
const FLOOR_PLAN = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="420">
  <pattern id="stands" x="40" y="40" width="144" height="120" patternUnits="userSpaceOnUse">
    <rect width="124" height="92" rx="12" fill="#BBD5FB"/>
  </pattern>
  <rect width="640" height="420" fill="#F3F7FE"/>
  <rect x="40" y="40" width="560" height="340" fill="url(#stands)"/>
  <rect x="328" y="160" width="124" height="92" rx="12" fill="#1B64DA"/>
  <path d="M174 420V266H390" fill="none" stroke="#F04452" stroke-width="6" stroke-dasharray="12 8"/>
</svg>`;

const PRACTICE_QUESTIONS = '1. Tell me about a project that went wrong.\n2. What does a left join return?\n';

const befriend = async (ctx: Context): Promise<void> => {
  const ids = await Promise.all(FRIENDS.map((person) => sampleId(ctx, person)));
  const follows = ids.flatMap((followerId) =>
    ids.filter((id) => id !== followerId).map((followeeId) => ({ followerId, followeeId })),
  );
  await ctx.db.insertInto('follows').values(follows).execute();
};

const sampleListing = async (ctx: Context, title: string): Promise<string> =>
  (await ctx.db.selectFrom('opportunities').select('id').where('title', '=', title).executeTakeFirstOrThrow())
    .id;

/** The coins for it are a gift, so the sample student still has all the starting ones. */
const applyAsStudent = async (ctx: Context, title: string, coverNote: string): Promise<string> => {
  const userId = await sampleId(ctx, 'student');
  await addCoins(ctx, { userId, amount: APPLY_COST, reason: 'activity', label: 'Sample coins' });
  return (await apply(ctx, userId, { opportunityId: await sampleListing(ctx, title), coverNote })).id;
};

const seedFriends = async (ctx: Context): Promise<void> => {
  const tomas = await SampleConversation.open(ctx, 9 * DAY + 30, ['student', 'tomas']);
  await tomas.say(9 * DAY + 30, 'student', 'How long should a cover note be?');
  await tomas.say(
    9 * DAY + 12,
    'tomas',
    'Three short paragraphs: why them, what you have made, when you can start.',
  );
  await tomas.say(9 * DAY, 'student', 'Thanks, that helped a lot');
  await tomas.readBy('student', 'tomas');

  const year = await SampleConversation.open(
    ctx,
    4 * DAY,
    ['zofia', 'minjun', ...FRIENDS.slice(0, -1)],
    'Class of 2027',
  );
  await year.say(4 * DAY - 5, 'zofia', 'The careers fair is in the main hall this year. Who is going?');
  await year.say(4 * DAY - 40, 'minjun', 'I am. Does anyone have the floor plan?');
  const content = Readable.from(await sharp(Buffer.from(FLOOR_PLAN)).png().toBuffer());
  const plan = await storeUpload(ctx, await sampleId(ctx, 'ravi'), { name: 'floor-plan.png', content });
  await year.say(3 * DAY, 'ravi', '', { imageUrl: plan.url });
  const slots = [3, 4, 5].map((days) => `${addToDay(localDay(ctx.now(), 'UTC'), days)}T16:00:00Z`);
  const times = await year.say(3 * DAY - 20, 'zofia', '', {
    attachments: [
      { kind: 'meeting', title: 'CV swap before the fair', slots, minutes: 60, place: 'Library café' },
    ],
  });
  await year.vote(times, [0, 1], 'zofia', 'mei');
  await year.vote(times, [1], 'ravi');
  await year.readBy('student');
  await year.set('student', { muted: true });

  const sade = await SampleConversation.open(ctx, 70, ['student', 'sade']);
  await sade.say(70, 'student', 'Did you hear back about the scholarship?');
  await sade.say(55, 'sade', 'Shortlisted! They want one more reference by the end of the month.');
  await sade.readBy('student', 'sade');

  const request = await SampleConversation.open(ctx, 5 * HOUR, ['minjun', 'student']);
  await request.say(
    5 * HOUR,
    'minjun',
    'Hi Amara, Mei said you know Python. Would you join our hackathon team?',
  );
};

const seedApplicantThreads = async (ctx: Context): Promise<void> => {
  await applyAsStudent(
    minutesEarlier(ctx, 2 * DAY + HOUR),
    'MSc Data Science',
    'I would like to start in autumn.',
  );
  const lakeside = await SampleConversation.open(ctx, 2 * DAY, ['educator', 'student']);
  await lakeside.say(
    2 * DAY,
    'educator',
    'Thank you for applying, Amara. Ask me anything about the program.',
  );
  await lakeside.readBy('student');

  const note =
    'I have charted bike-share data in Python for my thesis, and would love to do that for a city.';
  const applicationId = await applyAsStudent(minutesEarlier(ctx, DAY + HOUR), 'Data Analyst Intern', note);
  await answer(
    minutesEarlier(ctx, 3 * HOUR),
    await sampleId(ctx, 'professional'),
    [applicationId],
    'reviewed',
  );
  // That queued a mail, and a sample account has no mailbox.
  await ctx.db.deleteFrom('outgoingMail').execute();
  const jonas = await SampleConversation.open(ctx, 2 * HOUR, ['professional', 'student']);
  await jonas.say(2 * HOUR, 'professional', 'Hi Amara, I enjoyed reading about your bike-share project.');
  await jonas.say(100, 'student', 'Thank you! I am happy to walk you through it.');
  await jonas.readBy('student', 'professional');

  const soon = addToDay(localDay(ctx.now(), 'UTC'), 2);
  const friday = addToDay(soon, (12 - new Date(soon).getUTCDay()) % 7);
  const slots = ['09:00', '12:30', '15:00'].map((time) => `${friday}T${time}:00Z`);
  const interview = { applicationId, slots, minutes: 30, place: 'Video call' };
  await jonas.say(33, 'professional', 'Could you talk on Friday?', { interview });
};

const seedPracticeGroup = async (ctx: Context): Promise<void> => {
  const group = await SampleConversation.open(ctx, 2 * DAY, FRIENDS, 'Interview practice');
  const content = Readable.from(Buffer.from(PRACTICE_QUESTIONS));
  const questions = await storeUpload(ctx, await sampleId(ctx, 'mei'), {
    name: 'Practice questions.txt',
    content,
  });
  const rules = 'How a round works:\n- *Bring one question each*\n- Ten minutes to answer, five for feedback';
  await group.star(await group.say(DAY + 5 * HOUR, 'mei', rules, { fileUrl: questions.url }), 'student');
  const poll = {
    question: 'What shall we practise first?',
    options: ['SQL', 'Case studies', 'Talking about a project'],
  };
  const asked = await group.say(DAY + 4 * HOUR, 'sade', '', { poll });
  await group.vote(asked, [0], 'mei', 'ravi', 'sade');
  await group.vote(asked, [2], 'tomas');
  const listingId = await sampleListing(ctx, 'Data Analyst Intern');
  const tip = await group.say(DAY + 2 * HOUR, 'ravi', 'This one takes second-years', { listingId });
  await group.react(tip, '👍', 'mei', 'sade', 'zofia');
  const replyToId = await group.say(9, 'student', 'Applied. Can we do a practice round this week?');
  await group.readBy('student', 'mei', 'ravi', 'sade', 'tomas');
  await group.say(5, 'mei', 'Yes, I have SQL questions ready', { replyToId });
  await group.say(4, 'mei', 'Thursday at 5 works for me');
};

const seedListedGroups = async (ctx: Context): Promise<void> => {
  const interns = await SampleConversation.open(
    ctx,
    6 * DAY,
    ['ravi', 'mei', 'zofia'],
    'Analyst intern hopefuls',
  );
  await interns.list('ravi', {
    listingId: await sampleListing(ctx, 'Data Analyst Intern'),
    description: 'A sample group. We swap SQL exercises and say how far along we are.',
  });
  await interns.askToJoin('professional');
  const intake = await SampleConversation.open(ctx, 8 * DAY, ['sade', 'tomas'], 'Lakeside autumn intake');
  await intake.list('sade', {
    listingId: await sampleListing(ctx, 'MSc Data Science'),
    description: 'A sample group about visas, housing and funding.',
  });
};

export const seedConversations = async (ctx: Context): Promise<void> => {
  await befriend(ctx);
  await seedFriends(ctx);
  await seedApplicantThreads(ctx);
  await seedPracticeGroup(ctx);
  await seedListedGroups(ctx);
};
