// The app follows these words to a tab as they are typed, and the server reads them as a filter.
import type { ListingKind } from '../catalogue/listings';
import { fold } from '../platform/fold';

export const KIND_WORDS: Record<ListingKind, string[]> = {
  scholarship: ['scholarship', 'scholarships', 'bursary', 'bursaries'],
  internship: ['intern', 'interns', 'internship', 'internships'],
  job: ['job', 'jobs'],
  program: ['masters', 'master s', 'msc', 'bachelors', 'bachelor s', 'bsc', 'degree', 'degrees'],
};

/** Each has a word that would otherwise be read as a filter. */
export const NAMES_OF_WORK = [
  ...[
    'paid media',
    'paid search',
    'paid social',
    'paid ads',
    'paid marketing',
    'remote sensing',
    'hybrid cloud',
  ],
  ...['senior care', 'senior living', 'sponsorship manager', 'sponsorship sales', 'sports sponsorship'],
  ...[
    'job coach',
    'graduate school',
    'fall protection',
    'degree apprenticeship',
    'degree apprenticeships',
    'degree apprentice',
    'new mexico',
    'new jersey',
  ],
];

/** The kind of listing that a query asks for. A "scholarship for a master's" is a scholarship. */
export const kindNamedIn = (query: string): ListingKind | undefined => {
  const loose = fold(query).replace(/["“„][^"“”]*["”“]|(?:^|\s)-\S+/g, ' ');
  const words = NAMES_OF_WORK.reduce(
    (text, name) => text.replace(` ${name} `, ' '),
    ` ${loose.replace(/[^a-z\d]+/g, ' ')} `,
  );
  return (Object.keys(KIND_WORDS) as ListingKind[]).find((kind) =>
    KIND_WORDS[kind].some((word) => words.includes(` ${word} `)),
  );
};
