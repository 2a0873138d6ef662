import type { Subject } from '@student-career/contract/catalogue/subjects';

import { matchesIn, stems } from '../patterns';

/** Names of what people study. At one place in a text the earlier line wins, so compounds come first. */
const DISCIPLINES: [Subject[], string][] = [
  [
    [],
    String.raw`(?:masters?|bachelors?|doctor)(?:'s)? of (?:science|arts|philosophy|engineering(?= in )), liberal arts,
    (?:health|medical) (?:insur|cover|fee|exam|certif), business (?:school|day|owner|hour|univ), management (?:school|institute),
    (?:time|patient|clinical|self|disease|pest).management, (?:academic|work|family|credit) history, (?:to|help) finance,
    good health, state.of.the.art, (?:library|information) scien, (?:research|study|circuit) design, art institute`,
  ],
  [['science', 'engineering', 'software', 'data'], 'stem$(?! cell)'],
  [['science'], 'natural history'],
  [['arts'], '(?:history|philosophy) of (?:science|medicine|physics|mathematics)'],
  [['engineering'], '(?:construction|engineering) management, architectural engineering'],
  [
    ['data'],
    'data (?:scien|analy), statistics, machine learning, artificial intelligence, analytics, business intelligence',
  ],
  [
    ['software'],
    `computer (?:scien|engineering|program|graphics), computing, software(?: engineering)?, cyber, informatics,
    information (?:tech|sys|sec), web (?:design|development), programming`,
  ],
  [
    ['operations'],
    'logistics, supply.chain(?: management)?, human resources?(?: management)?, (?:hospitality|tourism)(?: management)?, hotel management, culinary',
  ],
  [['marketing'], 'marketing(?: management)?, advertising, public relations'],
  [['finance'], 'finance, financial (?:manag|engin|math), accounting, accountancy, actuarial, banking'],
  [
    ['environment'],
    `environmental(?: scien| manag)?, sustainab, climate, ecolog, agricultur, agronom, horticult, hydrolog, forestry,
    marine(?! engin)(?: scien)?, wildlife, water (?:manag|resour), renewable energ, natural resources, oceanograph, dairy,
    fisheries, biodiversity, (?:soil|animal|crop) scien`,
  ],
  [
    ['health'],
    String.raw`health(?:care)?$(?: scien)?, nursing, nurses, clinical, (?:bio)?medic(?:ine|al)(?! engin)(?: scien)?, pharm,
    dent(?:al|istry), midwi, therapy, nutrition, epidemiolog, psychiatr, cardi[oa], oncolog, cancer, disease, diabetes, surgery,
    veterinar, optometr, physician, physiotherap, audiolog, radiolog, pa?ediatric, obstetric, gerontolog, kinesiolog`,
  ],
  [
    ['law'],
    'laws?$(?! firm| office| group), ll.?[bm]$, legal (?:stud|career|educ|field|prof), criminal justice, public (?:policy|affairs|admin), human rights',
  ],
  [
    ['society'],
    `psycholog, sociolog, anthropolog, economics, economic (?:hist|dev|pol|area), econometric, politics, criminolog,
    (?:social|political|behaviou?ral) scien, social work, international (?:relations|development|affairs), geography,
    (?:gender|development|peace|security) studies, (?:urban|regional|town|country) planning, international studies, global affairs`,
  ],
  [
    ['engineering'],
    'engineering, aerospace, aeronautic, robotics, electronics, naval architect, telecommunications',
  ],
  [['design'], 'design$, architectur, fashion'],
  [
    ['arts'],
    `arts?$, history, historical, literature, literary, philosophy, music, film, theat(?:re|er), journalism, linguistics,
    creative writing, humanities, archa?eolog, theolog, classics, classical stud, dance, photography, opera$,
    painting, sculpture, drama$, poetry, (?:religious|cultural|media) studies, cultural heritage`,
  ],
  [
    ['education'],
    `teacher (?:educ|train), pedagog, (?:special|elementary|childhood|k.12) education, educational (?:research|measur|lead),
    (?<=(?:degrees?|major|majoring|research|career|master'?s?) in |(?:field|master) of )education$, education(?= majors)`,
  ],
  [['business'], 'business, management, mba$, entrepreneurship, commerce$'],
  [
    ['science'],
    String.raw`sciences?$, (?:micro)?biolog, bio(?:chem|tech|scien), chemistry, physics, astro(?:nom|phys), math, geolog,
    geoscien, physiolog, zoolog, botany, genetics, neuroscien, geophysic, meteorolog, entomolog, pala?eontolog, cosmolog`,
  ],
];

const DISCIPLINE = new RegExp(DISCIPLINES.map(([, list]) => `(${stems(list).source})`).join('|'), 'g');

/** The subjects that some lower-case words name. */
export const disciplinesIn = (words: string): Subject[] =>
  matchesIn(words, DISCIPLINE).flatMap((match) => DISCIPLINES[match.slice(1).findIndex(Boolean)]?.[0] ?? []);
