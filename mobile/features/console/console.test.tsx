import { answerApplications } from '@student-career/contract/applying/applications';
import { BLANK_LISTING } from '@student-career/contract/catalogue/listings';
import { listApplicants, listUndecided } from '@student-career/contract/console/applicants';
import { listClaims } from '@student-career/contract/console/claims';
import {
  changeListing,
  getManagedListing,
  listingFormSchema,
  publishListing,
} from '@student-career/contract/console/listings';
import { listWaitingClaims, rejectClaim } from '@student-career/contract/console/moderation';
import { screen, waitFor } from '@testing-library/react-native';

import { answer, pageWith, refuse } from '@/testing/cannedServer';
import { press, type } from '@/testing/gestures';
import { answerConfirm, aUser, renderApp } from '@/testing/renderApp';

const poster = aUser({ role: 'professional' });
const createdAt = '2027-01-01T00:00:00.000Z';
const form = listingFormSchema.cast({ ...BLANK_LISTING, title: 'Analyst' }, { stripUnknown: true });
const aDraft = (values = {}) =>
  ({ id: 'l1', title: form.title, status: 'draft', warning: null, form, ...values }) as never;

test('a rejected claim shows its reason, until a later one takes its place', async () => {
  const claim = { userId: poster.id, evidenceUrl: null, createdAt, status: 'rejected' as const };
  answer(
    listClaims,
    pageWith(
      { ...claim, id: 'c3', orgId: 'o1', orgName: 'Alder', status: 'pending', reason: null },
      { ...claim, id: 'c2', orgId: 'o2', orgName: 'Birch', reason: 'The letter is unsigned' },
      { ...claim, id: 'c1', orgId: 'o1', orgName: 'Alder', reason: 'No evidence' },
    ),
  );
  await renderApp('/console', poster);
  expect(await screen.findByText('The letter is unsigned')).toBeTruthy();
  expect(screen.queryByText('No evidence')).toBeNull();
  expect(screen.getByText(/A moderator is checking your claim/)).toBeTruthy();
});

test('the editor marks a wrong range, and sends only what changed', async () => {
  answer(getManagedListing, aDraft());
  const save = answer(changeListing, refuse('CONFLICT', 'The deadline has passed.'));
  await renderApp('/console/listings/l1/edit', poster);
  await type('From', '30');
  await type('Up to', '20');
  await press('Save');
  expect(await screen.findByText('The highest amount is below the lowest')).toBeTruthy();
  expect(screen.getByText('Enter a currency code such as EUR')).toBeTruthy();
  expect(save).not.toHaveBeenCalled();

  await type('From', '');
  await type('Up to', '');
  await type('Title', 'Junior Analyst');
  await press('Save');
  expect(await screen.findByText('The deadline has passed.')).toBeTruthy();
  expect(save.mock.lastCall[0].body).toEqual({
    title: 'Junior Analyst',
    kind: 'job',
    previous: { title: 'Analyst', kind: 'job' },
  });
  expect(screen.getByLabelText('Title').props.value).toBe('Junior Analyst');
});

test('an amount is read whichever mark groups its thousands', async () => {
  answer(getManagedListing, aDraft({ form: { ...form, locations: [{ city: null, country: 'DE' }] } }));
  const save = answer(changeListing, refuse('CONFLICT', 'Not yet'));
  await renderApp('/console/listings/l1/edit', poster);
  const amounts = {
    '50.000': 50_000,
    '60,000': 60_000,
    '1,00,000': 100_000,
    '1 234,5': 1234.5,
    '25,50': 25.5,
  };
  for (const [typed, min] of Object.entries(amounts)) {
    await type('From', typed);
    await press('Save');
    await waitFor(() => expect(save.mock.lastCall[0].body.pay).toMatchObject({ min, currency: 'EUR' }));
  }
});

test('an entry-level listing that asks for years is published only after a question', async () => {
  answer(getManagedListing, aDraft({ warning: 'It asks for 5+ years.' }));
  const publish = answer(publishListing, aDraft({ status: 'open' }));
  await renderApp('/console/listings/l1', poster);
  await press('Publish');
  await answerConfirm('Cancel');
  expect(publish).not.toHaveBeenCalled();
  await press('Publish');
  await answerConfirm('Publish anyway');
  expect(publish).toHaveBeenCalledTimes(1);
});

test('answering all undecided reaches those not yet loaded, and says who had withdrawn', async () => {
  const applicant = {
    listingTitle: 'Analyst',
    createdAt,
    person: null,
    status: 'submitted',
    matchedSkills: [],
  };
  const rows = [
    { ...applicant, id: 'a1' },
    { ...applicant, id: 'a2', status: 'withdrawn' },
  ];
  answer(listApplicants, pageWith(...rows) as never);
  answer(listUndecided, { ids: ['a1', 'not-loaded'] });
  const setStatus = answer(answerApplications, { withdrawn: ['not-loaded'] });
  await renderApp('/console/applicants', poster);
  expect(await screen.findAllByText('Deleted user')).toHaveLength(2);
  await press('Select several');
  await press('Select all undecided');
  await press('Reject');
  await answerConfirm('Reject');
  expect(setStatus.mock.lastCall[0].body).toEqual({ ids: ['a1', 'not-loaded'], status: 'rejected' });
  await screen.findByText('1 application rejected · 1 applicant had withdrawn');
});

test('a moderator cannot reject a claim without a reason', async () => {
  const organisation = { id: 'o1', name: 'Alder', country: 'DE', website: null, isNew: false, owners: 1 };
  answer(
    listWaitingClaims,
    pageWith({ id: 'c1', claimant: poster, email: null, evidenceUrl: null, createdAt, organisation }),
  );
  const reject = answer(rejectClaim);
  await renderApp('/moderation', aUser({ role: 'moderator' }));
  await press('Reject');
  await press('Reject claim');
  expect(await screen.findByText('Give a reason')).toBeTruthy();
  await type('Reason', 'No evidence was sent');
  await press('Reject claim');
  expect(reject.mock.calls.map(([{ body }]) => body)).toEqual([{ reason: 'No evidence was sent' }]);
});
