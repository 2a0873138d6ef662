import { fold } from '@student-career/contract/platform/fold';

/** `personal` is where a skill's name would be a hobby, an account or somebody else's. */
export type Section = 'opening' | 'education' | 'skills' | 'languages' | 'personal' | 'other';

export interface Line {
  section: Section;
  /** Without its bullet. A tab stands for a wide gap. */
  text: string;
  isBullet: boolean;
}

const MAX_LINE_LENGTH = 1000;

/** Words that go with a heading without changing what it is: "Relevant Work Experience". */
const QUALIFIERS = new Set(
  `a additional and area areas background business career clinical computer core de design details digital et hard highlights history industry
  information it key lab laboratory my of other personal professional related relevant selected soft special tech technical top und work y`.split(
    /\s+/,
  ),
);

const words = (list: string): RegExp => new RegExp(`^(?:${list.trim().replace(/\s+/g, '|')})$`);

/** In English, German, French and Spanish. A heading with several takes the first: "Skills and Interests". */
const HEADINGS: [Section, RegExp][] = [
  [
    'education',
    words(
      `education(al)? studies (aus|schul)?bildung(sweg)? studium formations? etudes educacion formacion estudios`,
    ),
  ],
  [
    'skills',
    words(`skills? skillset competenc(e|ie|ia)s expertise proficienc(y|ies) technologies tools software stack strengths abilities programming
    (edv|it)?kenntnisse fahigkeiten kompetenzen informatique habilidades aptitudes conocimientos`),
  ],
  ['languages', words('languages? sprachen sprachkenntnisse langues idiomas')],
  [
    'personal',
    words(
      'hobbies hobbys interests interessen interets loisirs intereses references referees contact kontakt profiles links',
    ),
  ],
  [
    'other',
    words(`experiences? employment internships? projects? summary profile objective statement about certifications? certificates? licen[cs]es
    training courses coursework awards hono(u)?rs achievements accomplishments publications activities involvement volunteer(ing)?
    extracurriculars? positions memberships affiliations (berufs|praxis)?erfahrung(en)? praktika projekte projets stages experiencia proyectos`),
  ],
  ['education', words('academics? qualifications?')],
];
/** These may come with a heading's word, but alone they are items of a list. */
const COMPANIONS =
  words(`leadership research teaching community campus on me spoken foreign responsibility extra curricular co d centres
  professionnelles? techniques laboral profesional academica`);

const sectionHeaded = (text: string): Section | undefined => {
  // Templates space out their headings: "S K I L L S".
  const closed = /^(?:\S\s+){4,}\S$/.test(text)
    ? text.replace(/\s/g, '').replace(/(?<=.)(?=skills|experience|history)/i, ' ')
    : text;
  if (closed.length > 45 || /^\p{Ll}.* |[\d.]/u.test(closed)) return undefined;
  const telling = (fold(closed).match(/\p{L}+/gu) ?? []).filter(
    (word) => !QUALIFIERS.has(word) && !COMPANIONS.test(word),
  );
  if (/^(?:work|career|professional) (?:history|background)\b/i.test(closed)) return 'other';
  if (!telling.every((word) => HEADINGS.some(([, names]) => names.test(word)))) return undefined;
  return HEADINGS.find(([, names]) => telling.some((word) => names.test(word)))?.[0];
};

const tidy = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/-?\u00ad\u2010?|[\u2010\u2011]/g, '-')
    .replace(/’/g, "'")
    // Symbol fonts draw bullets and icons with characters that have no meaning of their own.
    .replace(/[\p{Co}●▪■◦○·∙➢►❖✓✔]/gu, '•')
    .replace(/[^\P{C}\n\t]/gu, '');

/** A CV's lines, each with the section that it is in. The headings themselves are left out. */
export const sortLines = (document: string): Line[] => {
  let section: Section = 'opening';
  return tidy(document)
    .split('\n')
    .flatMap((whole) => {
      const line = whole.trim().slice(0, MAX_LINE_LENGTH).replace(/ {3,}/g, '\t');
      const text = line.replace(/^(?:[•*–-]\s*)+/, '');
      const isBullet = text !== line;
      // A heading may stand in the margin of its first line, or before a colon.
      const [, start = '', mark, rest = ''] = /^([^\t:]*)([\t:])?\s*(.*)$/.exec(text) ?? [];
      const headed = isBullet && !rest ? undefined : sectionHeaded(start.trim());
      if (!headed) return text ? { section, text, isBullet } : [];
      if (mark !== ':' || !rest) section = headed;
      // "Languages: Java, C" is one more list of skills.
      return rest
        ? { section: section === 'skills' && headed === 'languages' ? section : headed, text: rest, isBullet }
        : [];
    });
};
