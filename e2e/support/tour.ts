// Every screen of the app, with something on it. Chromium and both phone bundles go round the same table.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { listApplications } from '../../contract/src/applying/applications';
import { listActivities } from '../../contract/src/applying/learning';
import { listConversations, updateConversationSettings } from '../../contract/src/chat/conversations';
import { createInvite, searchGroups } from '../../contract/src/chat/groups';
import { listFeed } from '../../contract/src/community/posts';
import { searchUniversities } from '../../contract/src/discovery/organisations';
import { saveListing } from '../../contract/src/discovery/saved';
import { saveSearch } from '../../contract/src/discovery/saved-searches';
import { hideFromSearch, searchListings } from '../../contract/src/discovery/search';
import { listGoals } from '../../contract/src/goals/goals';
import { updatePreferences } from '../../contract/src/people/accounts';
import { blockPerson } from '../../contract/src/people/relations';
import { createAccount, freshEmail, signIn } from './accounts';
import type { Account } from './accounts';

/** Adds what the sample data lacks to a server that has it, and finds the ids that the routes need. */
export const prepareTour = async (origin: string) => {
  const sample = (role: string) => signIn(origin, `${role}@sample.example`);
  const accounts = {
    student: await sample('student'),
    educator: await sample('educator'),
    moderator: await sample('moderator'),
    newcomer: await signIn(origin, freshEmail()),
    nobody: null,
  } satisfies Record<string, Account | null>;

  const { api, user } = accounts.student;
  const listing = async (q: string) =>
    (await api(searchListings, { query: { q } })).items.find(({ title }) => title === q)!;
  const conversation = async (q: string) => (await api(listConversations, { query: { q } })).items[0].id;
  const program = await listing('MSc Data Science');
  const internship = await listing('Data Analyst Intern');
  const pest = await createAccount(origin, { name: 'Persistent Recruiter' });

  for (const { id } of [program, internship]) await api(saveListing, { params: { id }, body: {} });
  await api(saveSearch, { body: { name: 'Data roles', criteria: { q: 'data' } } });
  await api(hideFromSearch, { params: { id: (await listing('Accounting Co-op')).id } });
  await api(blockPerson, { params: { userId: pest.user.id } });
  await api(updatePreferences, { body: { openToUniversities: true } });
  await api(updateConversationSettings, {
    params: { id: await conversation('Tomás') },
    body: { archived: true },
  });

  const universities = (await api(searchUniversities, { query: { limit: 3 } })).items;
  const compared = {
    state: { universities: universities.map(({ id, name }) => ({ id, name })) },
    version: 0,
  };
  const applications = (await api(listApplications)).items;
  const group = await conversation('Interview practice');
  const posts = (await api(listFeed)).items;

  return {
    accounts,
    /** What the device has stored. */
    stored: { [`account:${user.id}:compared`]: JSON.stringify(compared) },
    ids: {
      program: program.id,
      internship: internship.id,
      university: program.orgId,
      application: applications.find(({ opportunityId }) => opportunityId === program.id)!.id,
      group,
      invite: (await api(createInvite, { params: { id: group }, body: {} })).code,
      listedGroup: (await api(searchGroups, { query: { q: 'hopefuls' } })).items[0].id,
      goal: (await api(listGoals)).items.find(({ category }) => category === 'career')!.id,
      post: posts.find(({ text }) => text.includes('bike rentals'))!.id,
      educator: accounts.educator.user.id,
      module: (await api(listActivities)).items.find(
        ({ type, tier }) => type === 'module' && tier === 'basic',
      )!.id,
    },
  };
};

export type Tour = Awaited<ReturnType<typeof prepareTour>>;

interface Stop {
  /** Text that is there only once the screen has its content. */
  shows: RegExp;
  /** Left out, the route itself. `{name}` stands for one of the tour's ids. */
  at?: string;
  /** Left out, the student. */
  as?: keyof Tour['accounts'];
}

const SCREENS: Record<string, Stop> = {
  '/': { shows: /Do a practice SQL interview/ },
  '/+not-found': { at: '/nowhere', shows: /no such page/ },
  '/applications': { shows: /Data Analyst Intern/ },
  '/applications/[id]': { at: '/applications/{application}', shows: /start in autumn/ },
  '/community': { shows: /two interviews, one offer/ },
  '/compare': { shows: /Living cost/ },
  '/connections': { shows: /Mei Tanaka/ },
  '/conversations/[id]': { at: '/conversations/{group}', shows: /Thursday at 5/ },
  '/conversations/[id]/add': { at: '/conversations/{group}/add', shows: /Add people/ },
  '/conversations/[id]/invite': { at: '/conversations/{group}/invite', shows: /Anyone with it can join/ },
  '/conversations/[id]/requests': { at: '/conversations/{group}/requests', shows: /Nobody is waiting/ },
  '/groups': { shows: /Lakeside autumn intake/ },
  '/groups/[id]': { at: '/groups/{listedGroup}', shows: /We swap SQL exercises/ },
  '/groups/new': { at: '/groups/new?listingId={internship}', shows: /Data Analyst Intern/ },
  '/join/[code]': { as: 'educator', at: '/join/{invite}', shows: /Join group/ },
  '/conversations/[id]/info': { at: '/conversations/{group}/info', shows: /Zofia Nowak/ },
  '/for-you': { shows: /Your interest in|you are looking|Like one that/ },
  '/goals': { shows: /Pass Statistics II/ },
  '/goals/[id]': { at: '/goals/{goal}', shows: /Apply to five internships/ },
  '/goals/edit': { shows: /Target date/ },
  '/hidden': { shows: /Accounting Co-op/ },
  '/learn': { shows: /Reading a job offer/ },
  '/learn/[slug]': { at: '/learn/{module}', shows: /Start the questions/ },
  '/messages': { shows: /Interview practice/ },
  '/messages/archived': { shows: /Tomás Medina/ },
  '/messages/new': { shows: /Mei Tanaka/ },
  '/messages/new-group': { shows: /Mei Tanaka/ },
  '/messages/search': { shows: /Search/ },
  '/messages/starred': { shows: /Bring one question each/ },
  '/messages/share': { at: '/messages/share?listing={internship}', shows: /Interview practice/ },
  '/more': { shows: /Amara Obi/ },
  '/notifications': { shows: /Data Analyst Intern/ },
  '/opportunities/[id]': { at: '/opportunities/{program}', shows: /How you fit/ },
  '/organisations/[id]': { at: '/organisations/{university}', shows: /MSc Data Science/ },
  '/people/[id]': { at: '/people/{educator}', shows: /motivation letters/ },
  '/plan': { shows: /Test purchase/ },
  '/posts/[id]': { at: '/posts/{post}', shows: /Do weekends look different/ },
  '/posts/new': { shows: /New post/ },
  '/profile/edit': { shows: /Python/ },
  '/profile/matching': { shows: /Start from your CV/ },
  '/saved': { shows: /MSc Data Science/ },
  '/saved-searches': { shows: /Data roles/ },
  '/scholarships': { shows: /Scholarship$/ },
  '/search': { at: '/search?tab=internship&q=data', shows: /Northwind Labs/ },
  '/settings': { shows: /Read receipts/ },
  '/settings/blocked': { shows: /Persistent Recruiter/ },
  '/settings/delete': { shows: /DELETE/ },
  '/side-by-side': { at: '/side-by-side?ids={program},{internship}', shows: /Data Analyst Intern/ },
  '/wallet': { shows: /Sample coins/ },

  '/console': { as: 'educator', shows: /Lakeside/ },
  '/console/applicants': { as: 'educator', at: '/console/applicants?listing={program}', shows: /Amara Obi/ },
  '/console/applicants/[id]': { as: 'educator', at: '/console/applicants/{application}', shows: /in autumn/ },
  '/console/claim': { as: 'educator', shows: /Attach a file/ },
  '/console/feed': { as: 'educator', shows: /Make a key/ },
  '/console/import': { as: 'educator', shows: /CSV/ },
  '/console/listings': { as: 'educator', shows: /MSc Data Science/ },
  '/console/listings/[id]': { as: 'educator', at: '/console/listings/{program}', shows: /MSc Data Science/ },
  '/console/listings/[id]/edit': {
    as: 'educator',
    at: '/console/listings/{program}/edit',
    shows: /Deadline/,
  },
  '/console/listings/[id]/questions': {
    as: 'educator',
    at: '/console/listings/{program}/questions',
    shows: /Answering is optional/,
  },
  '/console/listings/new': { as: 'educator', shows: /Deadline/ },
  '/console/page': { as: 'educator', shows: /World ranking/ },
  '/console/prospects': { as: 'educator', shows: /Amara Obi/ },

  '/moderation': { as: 'moderator', shows: /Coral Banks University/ },
  '/setup': { as: 'newcomer', shows: /Educator/ },
  '/sign-in': { as: 'nobody', at: '/sign-in?token=unspent', shows: /Almost there/ },
  '/welcome': { as: 'nobody', shows: /Amara Obi/ },
};

export const STOPS = Object.entries(SCREENS).map(([route, { shows, at = route, as = 'student' }]) => ({
  route,
  shows,
  as,
  address: ({ ids }: Tour) => at.replace(/\{(\w+)\}/g, (_, name: keyof Tour['ids']) => ids[name]),
}));

/** The routes under mobile/app that have no stop. */
export const routesLeftOut = () =>
  readdirSync(join(__dirname, '../../mobile/app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file}`.replaceAll('\\', '/').replace(/\/\(.+?\)|(\/index)?\.tsx$/g, '') || '/')
    .filter((route) => !(route in SCREENS));
