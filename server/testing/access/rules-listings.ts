import * as applications from '@student-career/contract/applying/applications';
import { getProgramCosts } from '@student-career/contract/catalogue/costs';
import { commitImport, previewImport } from '@student-career/contract/catalogue/imports';
import {
  BLANK_LISTING,
  closeListing,
  getListing,
  renewListings,
} from '@student-career/contract/catalogue/listings';
import { comparePay } from '@student-career/contract/catalogue/pay';
import * as sources from '@student-career/contract/catalogue/sources';
import * as applicants from '@student-career/contract/console/applicants';
import * as claims from '@student-career/contract/console/claims';
import * as editor from '@student-career/contract/console/listings';
import * as pages from '@student-career/contract/console/workspace';
import * as organisations from '@student-career/contract/discovery/organisations';
import * as saved from '@student-career/contract/discovery/saved';
import * as searches from '@student-career/contract/discovery/saved-searches';
import { listScholarshipMatches } from '@student-career/contract/discovery/scholarships';
import * as search from '@student-career/contract/discovery/search';

import { allBut, SIGNED_IN } from './cast';
import { forEveryAccount, on, rule } from './rule';
import type { World } from './world';

export const A_SHEET =
  'title,description,location,pay,deadline\nClerk,<p>Files</p>,Berlin,€20/hour,2027-03-01\n';

export const browsingRules = ({ ids }: World) => [
  ...forEveryAccount(search.searchListings, search.listHidden, saved.listSaved, saved.listReminders),
  ...forEveryAccount(searches.listSavedSearches, listScholarshipMatches),
  ...forEveryAccount(organisations.searchUniversities, organisations.listSavedUniversities),
  rule(search.searchListings, SIGNED_IN, { query: { orgId: ids.company, q: 'analyst' } }),
  rule(search.suggestSearches, SIGNED_IN, { query: { q: 'analyst secr' } }),
  ...[getListing, comparePay, search.listSimilar, saved.saveListing, saved.markSeen].flatMap((endpoint) => [
    rule(endpoint, SIGNED_IN, on(ids.job)),
    rule(endpoint, ['owner'], on(ids.draft)),
    rule(endpoint, ['owner', 'moderator'], on(ids.hiddenListing)),
  ]),
  rule(getProgramCosts, SIGNED_IN, on(ids.program)),
  rule(saved.unsaveListing, ['student'], { ...on(ids.job), otherwise: [200] }),
  rule(search.hideFromSearch, SIGNED_IN, on(ids.job)),
  ...[ids.draft, ids.draftPage, ids.hiddenListing].map((id) => rule(search.hideFromSearch, [], on(id))),
  rule(search.unhideFromSearch, SIGNED_IN, on(ids.job)),
  rule(searches.saveSearch, SIGNED_IN, { body: { name: 'Jobs', criteria: { kind: 'job' } } }),
  rule(searches.markSearchSeen, ['student'], on(ids.savedSearch)),
  rule(searches.deleteSavedSearch, ['student'], { ...on(ids.savedSearch), otherwise: [204] }),
  rule(organisations.getOrganisation, SIGNED_IN, on(ids.company)),
  rule(organisations.getOrganisation, ['claimant'], on(ids.draftPage)),
  rule(organisations.saveUniversity, SIGNED_IN, on(ids.university)),
  rule(organisations.saveUniversity, [], on(ids.draftPage)),
  rule(organisations.unsaveUniversity, SIGNED_IN, on(ids.university)),
];

export const applyingRules = ({ ids }: World) => {
  const apply = (body: object) => ({ body: { opportunityId: ids.quietJob, ...body } });
  return [
    ...forEveryAccount(applications.listApplications, applications.getApplyContext),
    rule(applications.createApplication, allBut('owner'), apply({})),
    rule(applications.createApplication, ['student'], { ...apply({ cvUrl: ids.cv }), otherwise: [400, 403] }),
    ...[ids.draft, ids.hiddenListing].map((opportunityId) =>
      rule(applications.createApplication, [], { ...apply({ opportunityId }), otherwise: [409] }),
    ),
    rule(applications.getApplication, ['student'], on(ids.application)),
    rule(applications.withdrawApplication, ['student'], on(ids.application)),
    rule(applications.boostApplication, ['student'], on(ids.application)),
    rule(applications.buyExtraSlot, ['student'], { otherwise: [409] }),
    rule(applications.answerApplications, ['owner'], {
      body: { ids: [ids.application], status: 'accepted' },
    }),
  ];
};

export const consoleRules = ({ ids, page }: World) => {
  const form = { ...BLANK_LISTING, title: 'Clerk' };
  const file = new File([A_SHEET], 'jobs.csv');
  const editors = [
    ['owner', ids.company],
    ['claimant', ids.draftPage],
  ] as const;
  return [
    ...forEveryAccount(claims.listClaims, pages.listManagedOrganisations),
    rule(claims.createClaim, ['owner', 'educator', 'blocked', 'claimant'], { body: { orgName: 'Acme' } }),
    ...editors.flatMap(([actor, id]) => [
      rule(pages.getWorkspace, [actor], on(id)),
      rule(pages.updatePage, [actor], on(id, page)),
      rule(pages.changePage, [actor], on(id, { city: 'Leeds', previous: { city: page.city } })),
      rule(pages.switchOrganisation, [actor], on(id)),
      rule(editor.listManagedListings, [actor], on(id)),
      rule(editor.createListing, [actor], on(id, form)),
    ]),
    rule(previewImport, ['owner'], { ...on(ids.company), file }),
    rule(commitImport, ['owner'], { ...on(ids.company), file }),
    rule(sources.getFeed, ['owner'], on(ids.company)),
    rule(sources.createFeedKey, ['owner'], on(ids.company)),
    rule(sources.revokeFeedKey, ['owner'], on(ids.company)),
    rule(sources.pushFeed, [], { file, otherwise: [401] }),
    rule(sources.listSources, ['moderator']),
    rule(editor.getManagedListing, ['owner'], on(ids.draft)),
    rule(editor.updateListing, ['owner'], on(ids.job, form)),
    rule(editor.changeListing, ['owner'], on(ids.job, { title: 'Clerk' })),
    rule(editor.publishListing, ['owner'], on(ids.draft)),
    rule(editor.publishListing, [], on(ids.hiddenListing)),
    rule(editor.publishDrafts, ['owner'], on(ids.company)),
    rule(editor.publishDrafts, [], on(ids.draftPage)),
    rule(editor.unpublishListing, ['owner'], on(ids.quietJob)),
    rule(editor.deleteDraft, ['owner'], on(ids.draft)),
    rule(closeListing, ['owner'], on(ids.job)),
    rule(renewListings, ['owner'], { body: { ids: [ids.job] }, otherwise: [200] }),
    rule(applicants.listApplicants, SIGNED_IN, { query: { listingId: ids.job } }),
    rule(applicants.listUndecided, SIGNED_IN, { query: { listingId: ids.job } }),
    rule(applicants.exportApplicants, SIGNED_IN, { query: { orgId: ids.company } }),
    rule(applicants.getApplicant, ['owner'], on(ids.application)),
    rule(applicants.getApplicant, ['owner'], on(ids.withdrawn)),
    rule(applicants.listProspects, ['educator', 'blocked']),
  ];
};
