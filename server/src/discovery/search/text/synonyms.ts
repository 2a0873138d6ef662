import { familyOf } from '../../../platform/text/words';

/** Each line holds names for one thing, folded, of one or two words. */
const GROUPS = [
  'swe, sde, software engineer, software engineering, software developer, softwareentwickler',
  'developer, programmer, entwickler, developpeur, desarrollador, programista',
  'ml, machine learning',
  'ai, artificial intelligence',
  'nlp, language processing',
  'qa, quality assurance',
  'ux, user experience',
  'ui, user interface',
  'bi, business intelligence',
  'hr, human resources',
  'pr, public relations',
  'sre, site reliability',
  'cs, computer science, informatik',
  'frontend, front end',
  'backend, back end',
  'fullstack, full stack',
  'cybersecurity, cyber security, infosec, information security',
  'javascript, js',
  'nodejs, node js',
  'react, reactjs',
  'kubernetes, k8s',
  'postgresql, postgres',
  'c++, cpp',
  'c#, csharp',
  '.net, dotnet',
  'intern, internship, praktikum, praktikant, praktikantin, stagiaire, praktyki, becario, co op',
  'werkstudent, werkstudentin, working student',
  'apprentice, apprenticeship, ausbildung, alternance',
  'graduate, grad',
  'junior, jr',
  'senior, sr',
  'entry level, early career',
  'msc, master, m sc',
  'bsc, bachelor, b sc',
  'phd, ph d, doctorate, doctoral',
  'scholarship, bursary, stipendium',
  'program, programme',
  'math, maths, mathematics',
  'remote, wfh',
  'uk, united kingdom',
  'usa, united states',
  'nyc, new york',
].map((line) => line.split(', '));

/** The two-word names. The index treats each as one more word wherever its halves stand together. */
export const PAIRS = GROUPS.flat().filter((name) => name.includes(' '));

const groupsByFamily = new Map(GROUPS.flatMap((group) => group.map((name) => [familyOf(name), group])));

export const synonymsOf = (name: string): string[] => groupsByFamily.get(familyOf(name)) ?? [];
