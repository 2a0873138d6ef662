import type { ListingContent } from '@student-career/contract/catalogue/listings';

import { countriesIn } from '../../places/countries';
import { qualificationIn } from '../../study/awards';
import { monthsIn } from '../../study/length';
import { isYes } from '../../values/flags';
import { degreeLevelIn, intakesIn, languagesIn, studyModesIn } from '../../values/study';
import type { MappedRow } from '../columns/row';
import { quoted, RowProblem } from '../problems';
import { clipped, oneLine } from '../text';
import type { FileSettings } from './context';
import { awardFrom, tuitionFrom } from './cost';
import { levelCodeOf } from './level-codes';

const ANY_COUNTRY = /^(unrestricted|any|all|world(wide)?|international|(all|any) (countr|nationalit)\w+|)$/i;
const NEED =
  /financial(ly)? (need|hardship|disadvantage)|needs?[- ]based|\bneedy\b|low[- ]income|demonstrated? need|cannot (otherwise )?afford/i;
const NEED_DENIED =
  /(\bnot|\bno|regardless of|without regard to|irrespective of)\b[^.]{0,40}\bneed|need\b[^.]{0,20}\bnot\b/i;
const MERIT =
  /\bmerit|academic(ally)? (excellence|achievement|performance|record|talent|outstanding|ability)|(outstanding|excellent|high|strong) (academic|students?\b)|\bGPA of|minimum (\S+ )?GPA|grade point average/i;

export const durationOf = (row: MappedRow): number | null =>
  monthsIn(
    row.text('duration'),
    row.cells('duration')[0]?.column ?? '',
    qualificationIn(row.text('title')) ? row.text('title') : row.all('level'),
  );

const modulesOf = (row: MappedRow): string[] =>
  (row.cells('modules')[0]?.values ?? [])
    .flatMap((list) => list.split(/[;|\n]/.test(list) ? /[;|\n]/ : ','))
    .map((name) => clipped(oneLine(name).replace(/^[-•*] /, ''), 200))
    .filter(Boolean)
    .slice(0, 100);

export const programFrom = (
  row: MappedRow,
  { title, countries }: ListingContent,
  file: FileSettings,
): Partial<ListingContent> => ({
  ...tuitionFrom(row, countries),
  degreeLevel:
    degreeLevelIn(row.all('level')) ??
    degreeLevelIn(title) ??
    file.levelsByCode.get(levelCodeOf(row)) ??
    null,
  // A source may file "MSc/PGDip/PGCert" under the certificate, so a title that names an award is left to speak.
  qualification: qualificationIn(title)
    ? null
    : (qualificationIn(row.all('level')) ?? file.qualificationsByCode.get(levelCodeOf(row)) ?? null),
  intakes: intakesIn(row.all('starts'), countries),
  languages: languagesIn(row.list('languages').join(',')),
  modules: modulesOf(row),
  studyModes: studyModesIn(
    `${row.all('studyMode', 'employmentType', 'duration')} ${isYes(row.text('online')) ? 'online' : ''}`,
  ),
});

const basisOf = (stated: string, text: string): ListingContent['basis'] => {
  if (stated) return (/need/i.test(stated) && 'need') || (/merit/i.test(stated) && 'merit') || 'other';
  if (NEED.test(text) && !NEED_DENIED.test(text)) return 'need';
  return MERIT.test(text) ? 'merit' : null;
};

/** An empty list means that anyone may apply, so one that cannot be read must not become empty. */
const nationalitiesOf = (row: MappedRow): string[] => {
  const text = row.list('nationalities').join(', ');
  if (ANY_COUNTRY.test(text)) return [];
  const { codes, unknown } = countriesIn(text);
  if (codes.length === 0) throw new RowProblem(`The eligible nationalities ${quoted(text)} name no country.`);
  if (unknown.length > 0)
    row.warnings.push(`${quoted(unknown.join(', '))} is not a country, and is left out.`);
  return codes;
};

const minGpaOf = (row: MappedRow): number | null => {
  const text = row.text('minGpa');
  const gpa = /^[0-4]([.,]\d+)?(?= ?(\/ ?4(\.0)?|\+)?$)/.exec(text)?.[0];
  if (text && !gpa) throw new RowProblem(`The minimum GPA ${quoted(text)} is not a figure from 0 to 4.`);
  return gpa ? Number(gpa.replace(',', '.')) : null;
};

export const scholarshipFrom = (row: MappedRow, content: ListingContent): Partial<ListingContent> => {
  const { title, description, requirements } = content;
  const text = `${title}. ${description} ${requirements}`;
  return {
    ...awardFrom(row, content.countries),
    degreeLevel: degreeLevelIn(row.all('level')),
    basis: basisOf(row.text('basis'), text),
    minGpa: minGpaOf(row),
    countries: nationalitiesOf(row),
    workMode: null,
    remoteAnywhere: false,
  };
};
