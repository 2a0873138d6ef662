import type { Context } from '../../../platform/context';
import { forEachYielding } from '../report';
import { Directory } from '../store/directory';
import type { KnownOrganisation } from '../store/directory';
import { ownershipProblem } from '../store/organisations';
import { addTo } from '../text';
import { orgKey, soundsAcademic } from '../universities/names';
import type { SpooledPosting as Posting } from './candidates';

/** Gives a posting's organisation, or the reason why it cannot be imported. */
type Assign = (posting: Posting) => KnownOrganisation | string;

export const toOnly =
  (only: KnownOrganisation): Assign =>
  ({ orgName }) =>
    orgKey(orgName) === orgKey(only.name)
      ? only
      : `The row is for ${orgName}, and you import only for ${only.name}.`;

const commonest = (values: string[]): string | null => {
  const groups = new Map<string, string[]>();
  for (const value of values) addTo(groups, value, value);
  return [...groups.values()].sort((a, b) => b.length - a.length)[0]?.[0] ?? null;
};

/** A university is where most of its listings are. Where a company's jobs are says nothing of its home. */
export const byName = async (ctx: Context, postings: Posting[], owner?: string): Promise<Assign> => {
  const directory = await Directory.load(ctx);
  const groups = new Map<string, Posting[]>();
  for (const posting of postings) addTo(groups, posting.orgName, posting);

  const organisations = new Map<string, KnownOrganisation>();
  await forEachYielding([...groups], ([name, group]) => {
    const isUniversity = soundsAcademic(name) || group.some(({ kind }) => kind === 'program');
    const country = isUniversity ? commonest(group.flatMap((posting) => posting.country ?? [])) : null;
    organisations.set(
      name,
      directory.publisher({ name, country, type: isUniversity ? 'university' : 'company' }),
    );
  });
  return ({ orgName }) => {
    const organisation = organisations.get(orgName) as KnownOrganisation;
    return ownershipProblem(organisation, owner) ?? organisation;
  };
};
