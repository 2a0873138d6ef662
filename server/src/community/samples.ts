import { Readable } from 'node:stream';

import sharp from 'sharp';

import { sampleAccount } from '../people/accounts/samples';
import type { SamplePerson } from '../people/accounts/samples';
import { daysEarlier } from '../platform/backdate';
import type { Context } from '../platform/context';
import { storeUpload } from '../platform/media/store';
import { addComment } from './comments';
import { setLiked } from './likes';
import { addPost } from './write';

interface SamplePost {
  by: SamplePerson;
  daysAgo: number;
  text: string;
  /** Heights, up to 100, of the bars of an attached chart. */
  chart?: number[];
  sharesPrevious?: boolean;
  likes: SamplePerson[];
  comments?: [SamplePerson, string][];
}

/** Oldest first. The sample student follows the other students; the rest reach her by trending. */
const SAMPLE_POSTS: SamplePost[] = [
  {
    by: 'educator',
    daysAgo: 4,
    text: 'A tip from reading motivation letters all week: name one course that you want to take, and say why. It tells us more than a page about our reputation.',
    likes: ['mei', 'zofia', 'minjun'],
    comments: [['minjun', 'Rewriting mine tonight. Thank you!']],
  },
  {
    by: 'tomas',
    daysAgo: 3,
    text: 'Portfolio swap, anyone? I look at yours, you look at mine, twenty minutes each.',
    likes: ['sade'],
  },
  {
    by: 'professional',
    daysAgo: 2,
    text: 'What I look for in an intern’s CV: one project that you can explain from start to finish, including what went wrong. Coursework counts.',
    likes: ['student', 'ravi', 'sade', 'tomas'],
    comments: [
      ['ravi', 'Does a group project count?'],
      ['professional', 'Yes. Just say which part was yours.'],
    ],
  },
  {
    by: 'sade',
    daysAgo: 1,
    text: 'I wish I had read this a year ago.',
    sharesPrevious: true,
    likes: ['zofia'],
  },
  {
    by: 'mei',
    daysAgo: 0.2,
    text: 'Finished my first data project: bike rentals by hour of the day. You can see both rush hours!',
    chart: [8, 22, 78, 54, 30, 38, 34, 48, 92, 66, 32, 14],
    likes: ['ravi', 'tomas', 'zofia'],
    comments: [['zofia', 'Lovely. Do weekends look different?']],
  },
  {
    by: 'ravi',
    daysAgo: 0.05,
    text: 'Eleven applications, two interviews, one offer. Practising out loud with friends made the difference.',
    likes: ['mei', 'sade', 'minjun'],
  },
];

const uploadChart = async (ctx: Context, ownerId: string, heights: number[]): Promise<string> => {
  const bars = heights.map(
    (height, index) =>
      `<rect x="${18 + index * 16}" y="${110 - height}" width="11" height="${height}" rx="2"/>`,
  );
  const svg = `<svg width="1115" height="625" viewBox="0 0 223 125" fill="#3182F6">
    <rect width="223" height="125" fill="#DEEBFE"/>${bars.join('')}</svg>`;
  const content = Readable.from(await sharp(Buffer.from(svg)).png().toBuffer());
  return (await storeUpload(ctx, ownerId, { name: 'chart.png', content })).url;
};

export const seedPosts = async (today: Context): Promise<void> => {
  let postId: string | undefined;
  for (const { by, daysAgo, text, chart, sharesPrevious, likes, comments = [] } of SAMPLE_POSTS) {
    const ctx = daysEarlier(today, daysAgo);
    const { id: authorId } = await sampleAccount(ctx, by);
    const mediaUrls = chart && [await uploadChart(ctx, authorId, chart)];
    postId = await addPost(ctx, authorId, { text, mediaUrls, repostOf: sharesPrevious ? postId : null });
    for (const person of likes) await setLiked(ctx, (await sampleAccount(ctx, person)).id, postId, true);
    for (const [person, words] of comments)
      await addComment(ctx, await sampleAccount(ctx, person), postId, words);
  }
};
