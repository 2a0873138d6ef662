import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  BLANK_LISTING,
  isWork,
  LISTING_KINDS,
  listingContentSchema,
} from '@student-career/contract/catalogue/listings';
import type { ListingContent } from '@student-career/contract/catalogue/listings';
import { currencyCode } from '@student-career/contract/catalogue/money';
import {
  amount,
  choice,
  countryCode,
  flag,
  integer,
  listOf,
  text,
  timeZone,
} from '@student-career/contract/platform/fields';
import { DAY_MS } from '@student-career/contract/platform/time';
import { load } from 'js-yaml';
import { object, string } from 'yup';
import type { InferType } from 'yup';

export const SAMPLE_OWNERS = ['professional', 'educator', 'recruiter'] as const;

/** `amount` is short for an equal `min` and `max`. The currency is the organisation's unless given. */
const moneySchema = object({ amount: amount.optional() }).default(undefined);

/** The shorthands of a listing. Its other keys are those of `ListingContent`, and are checked as such. */
const entrySchema = object({
  kind: choice(LISTING_KINDS),
  /** Counted from the first start. Work begins on the first of the month in which `start` falls. */
  days: object({ posted: integer.max(0), deadline: integer.optional(), start: integer.optional() }),
  pay: moneySchema,
  tuition: moneySchema,
  award: moneySchema,
});

const fileSchema = object({
  name: text,
  type: choice(['company', 'university']),
  /** The sample account that owns it. With `nobody`, its listings send applicants to `website`. */
  owner: choice([...SAMPLE_OWNERS, 'nobody']).default('recruiter'),
  /** Gives it an earlier, finished round of applications, so that it has an answer rate. */
  hasHistory: flag.default(false),
  website: string().url(),
  city: text,
  region: string(),
  country: countryCode,
  timeZone,
  currency: currencyCode,
  about: text,
  requirements: text.default(''),
  ranking: integer.nullable().default(null),
  tuitionPerYear: amount.nullable().default(null),
  livingCostPerYear: amount.nullable().default(null),
  listings: listOf(entrySchema),
});

type OrganisationFile = InferType<typeof fileSchema>;
type Entry = InferType<typeof entrySchema>;

export type SampleOrganisation = Omit<OrganisationFile, 'listings'> & { listings: ListingContent[] };

const contentOf = (organisation: OrganisationFile, entry: Entry, now: Date): ListingContent => {
  const { city, region, country, currency } = organisation;
  const { days, pay, tuition, award, ...stated } = entry;
  const inDays = (count: number): string => new Date(now.getTime() + count * DAY_MS).toISOString();
  const money = (given: Entry['pay'] | undefined): object | null =>
    given ? { min: given.amount, max: given.amount, currency, ...given } : null;

  const content = listingContentSchema.validateSync(
    {
      ...BLANK_LISTING,
      locations: [{ city, region, country }],
      timeZone: organisation.timeZone,
      applyUrl: organisation.website ?? null,
      entryLevel: isWork(entry.kind),
      employmentType: isWork(entry.kind) ? 'fulltime' : null,
      languages: entry.kind === 'program' ? ['English'] : [],
      ...stated,
      pay: money(pay),
      tuition: money(tuition),
      award: money(award),
      postedAt: inDays(days.posted),
      deadline: days.deadline ? inDays(days.deadline).slice(0, 10) : null,
      startsOn: days.start ? `${inDays(days.start).slice(0, 7)}-01` : null,
    },
    { stripUnknown: true },
  );
  if (content.kind === 'scholarship') return content;
  return { ...content, countries: [...new Set(content.locations.flatMap((place) => place.country ?? []))] };
};

/** Reads a folder with one YAML file per organisation. `{year}` and `{year+1}` in a file count from `now`. */
export const readCatalogue = (folder: string, now: Date): SampleOrganisation[] =>
  readdirSync(folder).map((name) => {
    const source = readFileSync(join(folder, name), 'utf8').replace(/\{year(\+\d)?\}/g, (_, offset = 0) =>
      String(now.getUTCFullYear() + Number(offset)),
    );
    const organisation = fileSchema.validateSync(load(source, { filename: name }));
    return {
      ...organisation,
      listings: organisation.listings.map((entry) => contentOf(organisation, entry, now)),
    };
  });
