import type { ListingContent } from '@student-career/contract/catalogue/listings';
import { roleNamed } from '@student-career/contract/catalogue/roles';
import type { Subject } from '@student-career/contract/catalogue/subjects';

import { stems } from './patterns';

/**
 * The first rule that fits a title wins, so roles come before the fields that they serve:
 * a "Sales Engineer" sells, and a "Software Engineer, Payments" writes software.
 */
const RULES: [Subject, RegExp][] = [
  [
    'operations',
    stems('recruit, staffing, sourcer, human resource, hr$, talent acqui, people (?:partner|op|consult)'),
  ],
  ['law', stems('counsel$, lawyer, attorney, paralegal, solicitor, legal, laws?$, ll[bm]$')],
  [
    'sales',
    stems(`sales$, presales, account (?:exec|manag|strateg|repres), business development, vertrieb,
    customer (?:success|service|support|engineer), solutions? (?:engineer|consult|architect), partnerships,
    partner (?:develop|manag)`),
  ],
  [
    'data',
    stems(`data(?! (?:cent|entry|protection)), machine learning, ml$, artificial intelligence, analytics,
    ai (?:engineer|research|scien), statisti, business intelligence, computer vision, deep learning, daten,
    product analyst`),
  ],
  [
    'design',
    stems(`designer, ux$, user experience, (?:graphic|product|industrial|interaction|interior|urban) design,
    illustrat, artist, human.computer, animat`),
  ],
  [
    'software',
    stems(String.raw`software, developer, programmer, (?:back|front).?end, full.?stack, devops, android, ios$,
    computer science, computing, computer sec, cyber, security (?:eng|analy), site reliability, firmware, embedded, qa$, web$,
    (?:mobile|platform|infrastructure|cloud|staff|founding|product) engineer, information (?:tech|sys|sec),
    it$, informatik, \w*entwickler, développeu, (?<=\.)net$`),
  ],
  [
    'marketing',
    stems(
      'market(?:ing|er), paid media, brand, social media, communications?$, public relations, copywrit, seo$, advertis',
    ),
  ],
  [
    'finance',
    stems(`financ, finanz, account(?:ant|ing|ancy|s)$, actuar, audit, tax$, treasury, banking, invest(?:ment|or),
    credit, payroll, bookkeep, buchhalt, steuer, comptab, controller`),
  ],
  [
    'engineering',
    stems(`engineer, [bm]eng$, ingenieur, ingénieur, mechanical, electrical, electronic, robotic, aerospace,
    manufacturing, construction, maschinenbau, elektro, mechatroni`),
  ],
  [
    'environment',
    stems(
      'environment(?:al)?$, sustainab, climat, pollution, ecolog, conservation, agri, agronom, horticult, hydrolog, forest, marine, renewable, wildlife',
    ),
  ],
  [
    'health',
    stems(`health, nurs(?:e|ing), clinic, medic, pharma, patient, dental, dentist, midwi, \\w*therap, nutrition,
    epidemiolog, psychiatr, cardio, respirat, physiolog, sport, veterinar, pflege`),
  ],
  ['education', stems('education, teach, tutor, instructor, lecturer, pedagog, tesol, pgce, lehrer')],
  [
    'science',
    stems(`scientist, laborator, lab$, bio, microbio, \\w*chemi, physics, astro, mathemat, geolog, geoscien, zoolog, botan,
    immunolog, molecular, (?:food|materials?) scien, genetic, genom, neuroscien, research (?:assist|associate|coord|tech)`),
  ],
  ['law', stems('policy, compliance, regulatory, human rights, public (?:affairs|admin)')],
  [
    'society',
    stems(`psycholog, sociolog, anthropolog, econom, politic, social (?:work|scien|research), criminolog,
    international (?:relations|development), humanitarian, gender stud, geograph, urban plan`),
  ],
  [
    'arts',
    stems(`arts?$, history, literature, philosoph, music, film, theatre, journalis, linguist, translat, writing,
    humanities, archaeolog, museum, theolog`),
  ],
  ['design', stems('design$, architectur, fashion')],
  [
    'operations',
    stems(`operations, logisti, supply chain, procurement, warehouse, administrat(?:ive|or), receptionist,
    (?:office|executive) (?:assist|manag|coord), (?:project|program) (?:coord|assist), customs, personal$, sachbearbeit`),
  ],
  ['sales', stems('support, retail, cashier, customer, kunden')],
  [
    'business',
    stems('business, management, mba$, strateg, consult, entrepreneur, (?:product|program|project) manag'),
  ],
];

const OPENING_LENGTH = 1500;
const MIN_MENTIONS = 4;

/** The subject that the opening of the text names often, and twice as often as any other. */
const dominantSubject = (text: string): Subject | null => {
  const [first, second] = RULES.map(([subject, words]) => ({
    subject,
    mentions: text.match(words)?.length ?? 0,
  })).sort((a, b) => b.mentions - a.mentions);
  return first && second && first.mentions >= Math.max(MIN_MENTIONS, 2 * second.mentions)
    ? first.subject
    : null;
};

/** The subject that a title or the name of a field belongs to. */
export const subjectNamed = (name: string): Subject | undefined =>
  RULES.find(([, words]) => name.search(words) >= 0)?.[0];

/**
 * The title decides. Only a program falls back on its description: a job's opens with the employer's own
 * field, and a scholarship's with its donor's.
 */
export const classifySubject = ({ kind, title, role, description }: ListingContent): Subject | null =>
  subjectNamed(title) ??
  roleNamed(role ?? '')?.subject ??
  (kind === 'program' ? dominantSubject(description.slice(0, OPENING_LENGTH)) : null);
