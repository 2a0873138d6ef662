import { getQuestions, setQuestions } from '@student-career/contract/applying/screening';
import * as applicants from '@student-career/contract/console/applicants';
import { getComingUp } from '@student-career/contract/tracker/coming-up';
import * as tracked from '@student-career/contract/tracker/tracked';

import { SIGNED_IN } from './cast';
import { forEveryAccount, on, rule } from './rule';
import type { World } from './world';

export const trackerRules = ({ ids }: World) => {
  const entry = { title: 'Clerk', organisation: 'Acme' };
  return [
    ...forEveryAccount(tracked.listTracked, tracked.exportTracked, getComingUp),
    rule(tracked.createTracked, SIGNED_IN, { body: entry }),
    rule(tracked.createTracked, ['student'], { body: { ...entry, cvUrl: ids.cv }, otherwise: [400] }),
    ...[ids.application, ids.ownEntry].flatMap((id) => [
      rule(tracked.getTracked, ['student'], on(id)),
      rule(tracked.updateTracked, ['student'], on(id, { stage: 'interview', nextStepOn: '2027-02-01' })),
    ]),
    rule(tracked.deleteTracked, ['student'], on(ids.ownEntry)),
  ];
};

export const triageRules = ({ ids }: World) => [
  rule(getQuestions, SIGNED_IN, on(ids.job)),
  rule(getQuestions, ['owner'], on(ids.draft)),
  rule(setQuestions, ['owner'], on(ids.job, { questions: ['When could you start?'] })),
  rule(applicants.getApplicantOptions, SIGNED_IN, { query: { listingId: ids.job } }),
  rule(applicants.getNeighbours, ['owner'], on(ids.application)),
  rule(applicants.reviewApplicant, ['owner'], on(ids.application, { shortlisted: true, note: 'Call' })),
  rule(applicants.messageApplicants, ['owner'], { body: { ids: [ids.application], text: 'Thank you' } }),
];
