import { importedMarkdown } from '../../markdown/imported';
import type { OrganisationRow } from '../../organisations/tables';
import type { MappedRow } from '../columns/row';
import { websiteOf } from './posting';

/** What a posting says of the company behind it. */
export type Employer = Pick<OrganisationRow, 'website' | 'about' | 'size'>;

const MAX_ABOUT_LENGTH = 20_000;
/** A company's page on one of these is not its website. */
const DIRECTORY_PAGE = /^https?:\/\/([\w-]+\.)*(linkedin|indeed|glassdoor|facebook|wikipedia)\.[a-z.]+\/./;
const HEAD_COUNT = /^\d[\d,.]{0,8}(\+| ?(to|[-–]) ?\d[\d,.]{0,8})?(?=$| employees$)/i;

export const employerOf = (row: MappedRow): Employer | undefined => {
  const about = importedMarkdown(row.cells('orgAbout')[0]?.values.join('\n\n') ?? '');
  const website = websiteOf(row);
  const employer = {
    website: website && website.length <= 2000 && !DIRECTORY_PAGE.test(website) ? website : null,
    about: about.length <= MAX_ABOUT_LENGTH ? about : '',
    size: HEAD_COUNT.exec(row.text('orgSize'))?.[0].replace(/ ?(to|[-–]) ?/, '–') ?? null,
  };
  return Object.values(employer).some(Boolean) ? employer : undefined;
};
