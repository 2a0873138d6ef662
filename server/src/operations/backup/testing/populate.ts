import { createApplication } from '@student-career/contract/applying/applications';
import { verifyReceipt } from '@student-career/contract/applying/plan';
import { pickInterviewTime } from '@student-career/contract/chat/messages';
import { createComment, createPost, likePost } from '@student-career/contract/community/posts';
import { saveUniversity } from '@student-career/contract/discovery/organisations';
import { saveListing } from '@student-career/contract/discovery/saved';
import { saveSearch } from '@student-career/contract/discovery/saved-searches';
import { hideFromSearch } from '@student-career/contract/discovery/search';
import { createGoal, createTask } from '@student-career/contract/goals/goals';

import { A_PDF, addListing, addOrganisation, signUpEmployer } from '../../../../testing/listings';
import type { TestServer } from '../../../../testing/server';
import { follow, say, startChat, uploadImage } from '../../../chat/testing/device';

export const AWKWARD_TEXT = 'Zoë’s "note"\\n\t שלום 日本語 🎓 {a,b} \\N';

/** Adds accounts that are not samples, and something of theirs in most features, to a server that has the samples. */
export const populate = async (server: TestServer) => {
  const { db } = server.ctx;
  const student = await server.signUp({ name: 'Test Student', email: 'student@example.org', gpa: 3.3 });
  const employer = await signUpEmployer(server, { name: 'Test Works' });
  const listingId = await employer.post({ title: 'Glassblower', description: AWKWARD_TEXT });
  const sample = await db
    .selectFrom('opportunities')
    .select('id')
    .where((eb) => eb.and({ title: 'Data Analyst Intern', status: 'open' }))
    .executeTakeFirstOrThrow();

  const cv = await student.upload(A_PDF, 'CV.pdf');
  const apply = (opportunityId: string) =>
    student.call(createApplication, { body: { opportunityId, coverNote: AWKWARD_TEXT, cvUrl: cv.url } });
  const application = await apply(listingId);
  await apply(sample.id);
  await student.call(verifyReceipt, { body: { receipt: 'test:backup' } });
  await student.call(saveListing, { params: { id: listingId }, body: {} });
  await student.call(saveListing, {
    params: { id: await addListing(server.ctx, await addOrganisation(server.ctx, { name: 'Elsewhere' })) },
    body: { note: AWKWARD_TEXT, appliedAt: server.ctx.now().toISOString() },
  });
  await student.call(saveSearch, { body: { name: 'Glass', criteria: { kind: 'job', q: 'glassblower' } } });
  await student.call(hideFromSearch, { params: { id: sample.id } });
  const universityId = await addOrganisation(server.ctx, { type: 'university', name: 'Test University' });
  await student.call(saveUniversity, { params: { id: universityId } });

  const goal = await student.call(createGoal, { body: { title: 'Find work', category: 'career' } });
  await student.call(createTask, { params: goal, body: { description: 'Apply', dueDate: '2027-02-01' } });

  await follow(student, employer);
  const post = await student.call(createPost, {
    body: { text: AWKWARD_TEXT, mediaUrls: [await uploadImage(student)] },
  });
  await employer.call(likePost, { params: post });
  await employer.call(createComment, { params: post, body: { text: 'Welcome' } });

  const chat = await startChat(employer, [student]);
  await say(employer, chat, AWKWARD_TEXT);
  await say(student, chat, { text: 'Straße', imageUrl: await uploadImage(student), listingId });
  const slots = ['2027-03-01T09:00:00.000Z', '2027-03-02T09:00:00.000Z'];
  const proposal = await say(employer, chat, {
    interview: { applicationId: application.id, slots, minutes: 30, place: 'The workshop' },
  });
  await student.call(pickInterviewTime, { params: proposal, body: { slot: slots[1] } });

  /** What the student can read, as paths. */
  const paths = [
    ...[
      '/me',
      '/wallet',
      '/applications',
      '/saved',
      '/saved-searches',
      '/goals',
      '/conversations',
      '/notifications',
    ],
    `/opportunities/${listingId}`,
    `/posts/${post.id}`,
    `/posts/${post.id}/comments`,
    `/conversations/${chat.id}/messages`,
  ];
  return { student, employer, cv, chat, paths };
};
