import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import { forEachYielding } from '../report';
import { addTo, unique } from '../text';
import { hasAcronym, orgKey, otherKeys } from '../universities/names';
import {
  addsNoSubject,
  domainKeys,
  domainOf,
  namesOverlap,
  openingKeys,
  shortenedKeys,
  shortKeys,
  wordsKey,
} from '../universities/short-names';
import { gistOf, shortGistsOf } from '../universities/translation';

export interface KnownOrganisation {
  id: string;
  type: 'university' | 'company';
  name: string;
  country: string | null;
  website?: string | null;
  ownerEmails: (string | null)[];
  /** Not in the database yet. */
  isNew?: boolean;
  /** What this import's file calls it. */
  namesInFile?: string[];
}

const called = (organisation: KnownOrganisation, { name }: Wanted): KnownOrganisation =>
  Object.assign(organisation, { namesInFile: unique([...(organisation.namesInFile ?? []), name]) });

const LONGEST_ACRONYM = 12;

type Wanted = Pick<KnownOrganisation, 'type' | 'name' | 'country' | 'website'>;

const within = (country: string | null, found: KnownOrganisation[] = []): KnownOrganisation[] =>
  found.filter((each) => each.country === country);

const onlyOne = (found: KnownOrganisation[]): KnownOrganisation | undefined =>
  new Set(found).size === 1 ? found[0] : undefined;

/** The organisations that imports may add to: neither samples nor private drafts. */
export class Directory {
  private readonly byKey = new Map<string, KnownOrganisation[]>();
  private readonly byAlias = new Map<string, KnownOrganisation[]>();
  private readonly byGist = new Map<string, KnownOrganisation[]>();
  private readonly byShortGist = new Map<string, KnownOrganisation[]>();
  private readonly byShortKey = new Map<string, KnownOrganisation[]>();
  private readonly byShortenedKey = new Map<string, KnownOrganisation[]>();
  private readonly byOpening = new Map<string, KnownOrganisation[]>();
  private readonly byDomain = new Map<string, KnownOrganisation[]>();
  private readonly byDomainLabel = new Map<string, KnownOrganisation[]>();

  static async load(ctx: Context): Promise<Directory> {
    const rows = await ctx.db
      .selectFrom('organisations')
      .select(['id', 'type', 'name', 'country', 'website'])
      .select([
        sql<(string | null)[]>`array(
          select email from organisation_owners o join users on users.id = o.user_id where o.org_id = organisations.id
        )`.as('ownerEmails'),
        sql<string[]>`array(select name_key from organisation_names where org_id = organisations.id)`.as(
          'names',
        ),
        sql<string[]>`array(select key from organisation_aliases where org_id = organisations.id)`.as(
          'aliases',
        ),
      ])
      .where((eb) => eb.and({ isSample: false, status: 'published' }))
      .orderBy('createdAt')
      .orderBy('id')
      .execute();
    const directory = new Directory();
    await forEachYielding(rows, ({ aliases, names, ...organisation }) =>
      directory.add(organisation, [...aliases, ...names.map(orgKey)]),
    );
    return directory;
  }

  /** A university's own record. Namesakes in other countries are other universities. */
  university(wanted: Wanted): KnownOrganisation {
    const namesakes = this.byKey.get(orgKey(wanted.name)) ?? [];
    const unplaced = namesakes.find(({ type, country }) => type === 'university' && !country);
    if (unplaced && !this.inCountry(wanted)) unplaced.country = wanted.country;
    return called(this.inCountry(wanted) ?? this.create(wanted), wanted);
  }

  /** The organisation behind a listing, which may well be abroad from it. */
  publisher(wanted: Wanted): KnownOrganisation {
    const namesakes = this.byKey.get(orgKey(wanted.name)) ?? [];
    const alike = namesakes.filter(({ type }) => type === wanted.type);
    const university = wanted.type === 'university' && this.inCountry(wanted);
    if (university) return called(university, wanted);
    return (
      namesakes.find(({ country }) => country === wanted.country || !country) ??
      (alike.length === 1 ? alike[0] : undefined) ??
      this.create(wanted)
    );
  }

  /**
   * Universities share acronyms, and labels such as "(Technical University)". So two aliases match each other
   * only where one is what an acronym stands for.
   */
  inCountry(wanted: Wanted): KnownOrganisation | undefined {
    const { name, country } = wanted;
    const [key, aliases] = [orgKey(name), otherKeys(name, country)];
    const local = (found?: KnownOrganisation[]): KnownOrganisation[] => within(country, found);
    const spelledOut = hasAcronym(name) ? aliases.filter(({ length }) => length > LONGEST_ACRONYM) : [];
    const names = [key, ...spelledOut];
    return (
      local(this.byKey.get(key))[0] ??
      onlyOne(names.flatMap((each) => local(this.byAlias.get(each)))) ??
      aliases.flatMap((alias) => local(this.byKey.get(alias)))[0] ??
      this.onDomain(wanted) ??
      this.translated(gistOf(name, country)) ??
      this.abbreviated(wanted) ??
      this.cutShort(wanted)
    );
  }

  /** Lists sometimes give a university its neighbour's address. So within one list, the names must agree too. */
  private onDomain({ name, country, website }: Wanted): KnownOrganisation | undefined {
    const found = onlyOne(within(country, this.byDomain.get(domainOf(website) ?? '')));
    const isInThisList = found?.isNew || found?.namesInFile;
    return found && (!isInThisList || namesOverlap(found.name, name)) ? found : undefined;
  }

  /** "IIT Bombay" and its full name, in either order, and "UCLA" for the university at ucla.edu. */
  private abbreviated({ name, country, website }: Wanted): KnownOrganisation | undefined {
    const [short, domain] = [shortKeys(name), domainOf(website)];
    const found = [
      ...short.map((key) => this.byShortenedKey.get(key)),
      ...[...short, ...shortenedKeys(name)].map((key) => this.byShortKey.get(key)),
      this.byDomainLabel.get(name.toLowerCase()),
    ].flatMap((each) => within(country, each));
    return onlyOne(found.filter((each) => !domain || (domainOf(each.website) ?? domain) === domain));
  }

  /** The opening words of just one stored name, such as "Imperial College". */
  private cutShort({ name, country, website }: Wanted): KnownOrganisation | undefined {
    const found = onlyOne(within(country, this.byOpening.get(wordsKey(name))));
    return found && !website && addsNoSubject(name, found.name) ? found : undefined;
  }

  /** A list that has both a full name and its short form means two universities, so only stored ones have one. */
  private translated(gist: string | undefined): KnownOrganisation | undefined {
    if (!gist) return undefined;
    const found = this.byGist.get(gist) ?? this.byShortGist.get(gist)?.filter(({ isNew }) => !isNew) ?? [];
    return onlyOne(found);
  }

  private create(wanted: Wanted): KnownOrganisation {
    return this.add({ ...wanted, id: randomUUID(), ownerEmails: [], isNew: true });
  }

  add(organisation: KnownOrganisation, stored: string[] = []): KnownOrganisation {
    const aliases = otherKeys(organisation.name, organisation.country);
    addTo(this.byKey, orgKey(organisation.name), organisation);
    for (const alias of new Set([...aliases, ...stored])) addTo(this.byAlias, alias, organisation);
    if (organisation.type !== 'university') return organisation;

    for (const key of shortKeys(organisation.name)) addTo(this.byShortKey, key, organisation);
    for (const key of shortenedKeys(organisation.name)) addTo(this.byShortenedKey, key, organisation);
    for (const key of openingKeys(organisation.name)) addTo(this.byOpening, key, organisation);
    const domain = domainOf(organisation.website);
    if (domain) {
      addTo(this.byDomain, domain, organisation);
      for (const key of domainKeys(organisation.name, domain)) addTo(this.byDomainLabel, key, organisation);
    }
    const gist = gistOf(organisation.name, organisation.country);
    if (!gist) return organisation;
    addTo(this.byGist, gist, organisation);
    for (const short of unique(shortGistsOf(organisation.name, organisation.country)))
      addTo(this.byShortGist, short, organisation);
    return organisation;
  }
}
