import { createApplication, withdrawApplication } from '@student-career/contract/applying/applications';
import { getActivity, listActivities } from '@student-career/contract/applying/learning';
import { createComment, createPost } from '@student-career/contract/community/posts';
import { reviewApplicant } from '@student-career/contract/console/applicants';
import { createClaim } from '@student-career/contract/console/claims';
import { decideReport } from '@student-career/contract/console/moderation';
import { askToJoin, createInvite, listGroup } from '@student-career/contract/chat/groups';
import { createReport } from '@student-career/contract/console/reports';
import type { ReportTargetType } from '@student-career/contract/console/reports';
import { getWorkspace } from '@student-career/contract/console/workspace';
import { saveListing } from '@student-career/contract/discovery/saved';
import { saveSearch } from '@student-career/contract/discovery/saved-searches';
import { createGoal, createTask } from '@student-career/contract/goals/goals';
import { requestEmailLink } from '@student-career/contract/people/auth';
import { createTracked } from '@student-career/contract/tracker/tracked';

import { say, startChat, uploadImage } from '../../src/chat/testing/device';
import { updateAccount } from '../../src/people/accounts/store';
import { CV_LINES, pdfOf } from '../documents';
import type { Tester, TestServer } from '../server';
import { assembleCast } from './cast';

export const SLOT = '2027-02-01T10:00:00.000Z';

type Cast = Awaited<ReturnType<typeof assembleCast>>;

const uploadPdf = async (owner: Tester) => (await owner.upload(await pdfOf(CV_LINES).bytes())).url;

const addListings = async ({ student, friend, owner, educator, claimant }: Cast) => {
  const [job, cv, withdrawnCv, evidence] = [
    await owner.post(),
    await uploadPdf(student),
    await uploadPdf(friend),
    await uploadPdf(claimant),
  ];
  const apply = (applicant: Tester, coverNote: string, cvUrl: string) =>
    applicant.call(createApplication, { body: { opportunityId: job, coverNote, cvUrl } });
  const withdrawn = (await apply(friend, 'secretwithdrawnnote', withdrawnCv)).id;
  await friend.call(withdrawApplication, { params: { id: withdrawn } });
  await student.call(saveListing, { params: { id: job }, body: { note: 'secretsavednote' } });
  const claim = await claimant.call(createClaim, { body: { orgName: 'secretpage', evidenceUrl: evidence } });
  const application = (await apply(student, 'secretcovernote', cv)).id;
  await owner.call(reviewApplicant, { params: { id: application }, body: { note: 'secretreviewnote' } });
  const entry = await student.call(createTracked, { body: { title: 'secretentry', organisation: 'Acme' } });
  return {
    job,
    cv,
    withdrawn,
    withdrawnCv,
    evidence,
    application,
    ownEntry: entry.id,
    quietJob: await owner.post(),
    draft: await owner.post({ title: 'Analyst secretdraft', status: 'draft' }),
    hiddenListing: await owner.post({ title: 'Analyst secrethiddenlisting' }),
    program: await educator.post({ kind: 'program' }),
    company: owner.orgId,
    university: educator.orgId,
    claim: claim.id,
    draftPage: claim.orgId,
  };
};

const addTalk = async ({ student, friend, stranger, owner }: Cast, applicationId: string) => {
  const [group, direct] = [
    await startChat(student, [friend], 'secretgroup'),
    await startChat(owner, [student]),
  ];
  const [chatImage, postImage] = [await uploadImage(student), await uploadImage(student)];
  const interview = { applicationId, slots: [SLOT], minutes: 30, place: 'secretinterview' };
  const write = async (author: Tester, body: object) => (await author.call(createPost, { body })).id;
  const post = await write(student, { text: 'secretpost', mediaUrls: [postImage] });
  const repost = await write(friend, { repostOf: post });
  const comment = await student.call(createComment, {
    params: { id: repost },
    body: { text: 'secretcomment' },
  });
  const listed = await startChat(student, [friend], 'Open group');
  await student.call(listGroup, { params: listed, body: { description: '', orgId: owner.orgId } });
  await stranger.call(askToJoin, { params: listed });
  return {
    listedGroup: listed.id,
    invite: (await student.call(createInvite, { params: listed, body: {} })).code,
    group: group.id,
    direct: direct.id,
    chatImage,
    message: (await say(student, group, { text: 'secretgroup', imageUrl: chatImage })).id,
    ballot: (await say(student, group, { poll: { question: 'secretgroup', options: ['Yes', 'No'] } })).id,
    interview: (await say(owner, direct, { interview })).id,
    post,
    postImage,
    repost,
    comment: comment.id,
    hiddenPost: await write(student, { text: 'secrethiddenpost' }),
  };
};

const addPrivateThings = async ({ student, stranger, nobody }: Cast) => {
  const goal = await student.call(createGoal, { body: { title: 'secretgoal', category: 'career' } });
  const task = await student.call(createTask, {
    params: { id: goal.id },
    body: { description: 'secretgoal' },
  });
  const search = await student.call(saveSearch, {
    body: { name: 'secretsearch', criteria: { q: 'analyst' } },
  });
  const link = await nobody.call(requestEmailLink, { body: { email: stranger.email } });
  return { goal: goal.id, task: task.id, savedSearch: search.id, signInToken: link.token! };
};

/** One of everything, made through the API as its people would. */
export const buildWorld = async (server: TestServer) => {
  const cast = await assembleCast(server);
  const listings = await addListings(cast);
  const talk = await addTalk(cast, listings.application);

  const report = async (targetType: ReportTargetType, targetId: string) =>
    (await cast.stranger.call(createReport, { body: { targetType, targetId, reason: 'secretreason' } })).id;
  const takeDown = async (targetType: ReportTargetType, targetId: string) => {
    const id = await report(targetType, targetId);
    await cast.moderator.call(decideReport, { params: { id }, body: { verdict: 'hide', reason: 'Spam' } });
    return id;
  };
  await takeDown('listing', listings.hiddenListing);
  const ids = {
    ...listings,
    ...talk,
    ...(await addPrivateThings(cast)),
    takedown: await takeDown('post', talk.hiddenPost),
    report: await report('listing', listings.quietJob),
  };
  // Their session stays, so that it is the suspension itself that must stop them.
  await updateAccount(server.ctx, cast.suspended.id, { suspendedAt: server.now });

  const slug = (await cast.student.call(listActivities)).items.find(({ type }) => type === 'quiz')!.id;
  const { questions } = await cast.student.call(getActivity, { params: { slug } });
  const { page } = await cast.owner.call(getWorkspace, { params: { id: ids.company } });
  return { cast, ids, page, quiz: { slug, answers: questions.map(() => 0) } };
};

export type World = Awaited<ReturnType<typeof buildWorld>>;
