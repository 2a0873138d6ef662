// What a line is about, where no heading says so.
import type { SectionName } from '@student-career/contract/catalogue/sections';

import { sectionOf } from '../facts/headings';
import { anyOf } from '../facts/patterns';
import { OTHER_HEADINGS } from './headings';

const LEGAL = anyOf(
  /equal (?:employment )?opportunit|affirmative action|employment equity|without regard to|regardless of (?:\w+ ){0,2}(?:race|age|gender)|sexual orientation/,
  /reasonable (?:accommodation|adjustment)|accommodations? (?:is|are|will be|during|throughout|for (?:applicants|candidates|people|persons))|(?:require|request|need)s? (?:an? |any )?accommodation/,
  /privacy (?:notice|policy|statement)|personal (?:data|information)|e-verify|fair chance|arrest (?:and|or) conviction|unsolicited|recruitment (?:fraud|scam)|phishing|terms and conditions of employment/,
  /(?:committed|dedicated|commitment) to (?:\w+ ){0,5}(?:divers|inclusi|equity)|applications from (?:all|everyone|women|indigenous|people)|underrepresented|(?:traditional|ancestral|unceded) (?:territor|lands)/,
  /^by (?:applying|submitting|clicking)|^#LI-|we (?:believe|know) (?:that )?divers|(?:value|celebrate|embrace)s? diversity|drug.free workplace/,
  /artificial intelligence (?:\S+ ){0,6}(?:screen|hiring|recruit)|unabhängig von (?:geschlecht|alter|herkunft)|chancengleichheit|schwerbehindert/,
);
/** Who may take the job must never be folded away with the small print around it. */
const ELIGIBILITY = anyOf(
  /\bvisas?\b.{0,60}sponsor|sponsor\w*\b.{0,60}\b(?:visas?|h-?1b|immigration)|(?:without|require|offer|provide|for) (?:\w+ ){0,2}sponsorship/,
  /(?:authori[sz]ed|authori[sz]ation|eligible|entitled|right) to work in|\bitar\b|security clearance|must be an? (?:\S+ ){1,2}citizen/,
);
/** "Knowledge of affirmative action plans" is no legal notice. */
const OPENS_A_REQUIREMENT =
  /^(?:\w+ )?(?:understanding of|knowledge of|experience (?:in|with)|ability to|familiarity with)/i;
const PAY = anyOf(
  /^\S+ offers:|^(?:\w+ ){0,2}(?:pay|salary|wage|compensation|remuneration|rate of pay|gehalt|vergütung|salaire|rémunération)(?: \w+)?:/,
  /\b(?:salary|pay|compensation|wage|hourly|OTE) (?:range|rate|band|for this|package)|base (?:pay|salary)|total (?:compensation|rewards)|benefits (?:include|package)|^compensation\b/,
);
const APPLYING = anyOf(
  /^(?:to apply|apply (?:now|today|online|here|by)|please (?:submit|send|apply|email|include)|interested\b|if you(?:'re| are) interested|jetzt bewerben)/,
  /only (?:those|candidates|applicants|shortlisted) (?:\w+ ){0,5}(?:contacted|selected)|thank all (?:applicants|candidates)|freuen uns auf (?:deine|ihre) bewerbung/,
);
/** "Job type: Full-time". */
const LABELLED =
  /^(?:[\w/-]+ ){0,2}(?:type|types|locations?|city|site|schedule|shifts?|hours(?: \w+ \w+)?|date|deadline|duration|length|department|id|number|title|union|status|category|url|headquarters|arrangement|reports to|fte|function|company|address)(?: \w+)? ?: ?\S/i;
const ABOUT_THE_ROLE = anyOf(
  /\b(?:looking for|seeking|seeks|hiring|recruiting|searching for|you(?:'ll|'re| will| are)|(?:this|the) (?:role|position|job|intern)|opportunity (?:to|for)|opening)\b/,
  /\b(?:suchen|sucht|recherch\w+|buscamos)\b/,
);
const INTRODUCES_THE_ROLE =
  /\b(?:(?:looking for|seeking|hiring|searching for) an? |in this (?:role|position)|this (?:role|position) (?:is|will))/i;
const ABOUT_THE_COMPANY = anyOf(
  /^(?:founded|established|headquartered|since \d{4}|(?:with|for) (?:over|more than)|our (?:mission|vision|purpose|story)|we(?:'re| are) (?:an?|the|one of) )/,
  /\b(?:leading|leader in|largest|founded in|headquartered|our mission)\b/,
);

const MAX_LABELLED_LENGTH = 50;
const LIST_MAJORITY = 0.5;
/** Verbs that open a duty, without their endings: "Manage", "Manages", "Managing". */
const DUTY_VERBS =
  `act administer advis analy[sz] architect assess assist attend automat build champion collaborat collect
  communicat complet conduct contribut coordinat creat defin deliver deploy design develop document draft driv enhanc
  ensur establish evaluat execut facilitat follow gain gather generat guid handl help identif[yi] implement improv integrat interact
  investigat lead liais maintain manag mentor monitor operat optimi[sz] organi[sz] overse own participat partner perform
  plann? prepar present process produc provid report research resolv respond review runn? schedul serv shipp? supervis
  support test track train translat troubleshoot updat work writ
  answer apply arrang audit calculat clean coach compil configur consult debugg? direct educat engag escalat explor forecast
  greet grow inspect install interpret launch negotiat promot prototyp receiv recommend reconcil record recruit repair
  represent shap teach validat verif[yi]`.split(/\s+/);

const DUTY = new RegExp(
  `^(?:you(?:'ll| will) |to )?(?:\\w+ly )?(?:${DUTY_VERBS.join('|')})(?:e|es|s|ing|eing)?[ ,]`,
  'i',
);

export const opensLikeADuty = (text: string): boolean => DUTY.test(text);

const ITEM_CUES: [SectionName, RegExp][] = [
  [
    'required',
    anyOf(
      /\b(?:experience (?:in|with|of|as|working|using)|years?'? (?:of |in )?(?:\w+ )?experience|degree|diploma|ability to|able to|knowledge of|proficien|familiar|skills\b|understanding of|must\b|erfahrung|kenntnisse)/,
      /^you(?:'re|'ve| are| have| enjoy| love| thrive| can| know| care| understand) (?!responsible|expected)/,
      /^(?:an? )?(?:strong|excellent|proven|solid|current|pursuing|enrolled|bachelor|master|passion|comfortable|demonstr|minimum|valid|licensed|highly|willing|\d+\S* years)/,
    ),
  ],
  ['duties', DUTY],
  [
    'benefits',
    /\b(?:insurance|dental|pension|401\(?k|rrsp|vacation|holidays?|paid (?:time|leave)|annual leave|pto|parental|discounts?|stipend|allowance|gym|free \w+|competitive (?:salary|pay|comp)|urlaub|benefits?|perks?|bonus|career (?:growth|advancement|development)|well-?being|maternity|cycle.to.work|flexible (?:work|hours)|employee assistance|stock options|share (?:save|scheme)|retirement)/i,
  ],
];

/** The section that a paragraph belongs to whatever heading it stands under. */
export const sectionOfParagraph = (text: string): SectionName | undefined => {
  if (PAY.test(text.slice(0, 160))) return 'benefits';
  if (ELIGIBILITY.test(text) && !/e-verify|criminal|^.{0,60}equal opportunity/i.test(text)) return 'required';
  if (/^skills: /i.test(text)) return 'required';
  if (LEGAL.test(text) && !OPENS_A_REQUIREMENT.test(text)) return 'legal';
  return APPLYING.test(text) || LABELLED.test(text) ? 'details' : undefined;
};

const LABELLED_WISH =
  /^(?:preferred|desirable|desired|bonus(?: points)?|nice.to.have|assets?) ?(?::| [–-]) ?\S|^bonus points (?:if|for) /i;

const ENDS_AS_WISH =
  /^(?:(?!\b(?:required|must|will have|essential|but|although)\b|, with |[;:(–—]|\. | - ).){5,160} (?:is|are|would be|will be)(?: considered)? (?:an? (?:\w+ )?(?:asset|plus|bonus|advantage)|(?:highly )?(?:beneficial|desirable|advantageous))(?:,? but not \w+)?[.!]?$/i;
/** In "Fluent English, French is a plus", only what follows the comma is wished for. */
const ONE_SUBJECT =
  /^(?:[^,]*$|(?:\w+ )?(?:experience|knowledge|familiarity|exposure)\b(?!.*\b(?:experience|knowledge)\b).*,[^,]*\b(?:or|etc)\b[^,]*$)/i;

/** A line among requirements that asks nothing: "Nice to have: Go", "Go is a plus". */
export const isOnlyAWish = (text: string): boolean =>
  LABELLED_WISH.test(text) || (ENDS_AS_WISH.test(text) && ONE_SUBJECT.test(text));

const RECRUITS =
  /\b(?:(?:is|are|'re) (?:currently |now )?(?:looking for|seeking|hiring|searching for)|seeks an?|wir suchen)\b/i;
const STATES_DUTIES = /\b(?:responsib\w+|will|involves?|duties)\b|you'll/i;

/** "We are looking for a clerk" opens many a "Role description", and tells nothing of the work. */
export const onlyRecruits = (text: string): boolean =>
  RECRUITS.test(text) && !STATES_DUTIES.test(text) && !DUTY.test(text);

const WISH =
  /\b(?:thrilled|delighted|great|nice|love it|even better) if you\b|\balso (?:have|bring)\b|\bbonus\b/i;

export const isWish = (text: string): boolean => WISH.test(text);

/** What a paragraph that still belongs to a section tends to hold. */
const CONTINUES: Partial<Record<SectionName, RegExp>> = {
  duties: /\byou(?:'ll| will)?\b|\b(?:role|position|intern|duties|responsib\w+)\b/i,
  required: /\b(?:experience|skills?|degree|must|required|qualif\w+|abilit\w+|knowledge|someone|ideal)\b/i,
  preferred: /\b(?:experience|skills?|preferred|asset|plus|knowledge)\b/i,
  benefits:
    /benefit|\b(?:pa(?:y|id)|salar\w+|compensation|offers?|leave|bonus|equity|insurance|perks?)\b|[$£€]/i,
};

export const mayContinue = (section: SectionName, text: string): boolean =>
  CONTINUES[section]?.test(text) ?? true;

/** What is needed to tell words about the employer from words about the job. Both are in lower case. */
export interface Names {
  company: string;
  title: string;
}

export const isAboutTheRole = (text: string, { title }: Names): boolean =>
  ABOUT_THE_ROLE.test(text) || (title !== '' && text.toLowerCase().includes(title));

/** Stricter, for a paragraph that stands under a heading about the company. */
export const introducesTheRole = (text: string, { title }: Names): boolean => {
  const opening = text.slice(0, 150).toLowerCase();
  return INTRODUCES_THE_ROLE.test(opening) || (title.includes(' ') && opening.includes(title));
};

export const isAboutTheCompany = (text: string, names: Names): boolean => {
  const opening = text
    .slice(0, 200)
    .toLowerCase()
    .replace(/^(?:here )?(?:at|bei|chez) /, '');
  return (
    !isAboutTheRole(text, names) && (opening.startsWith(names.company) || ABOUT_THE_COMPANY.test(opening))
  );
};

/** The section that most of a list's items point to. */
export const sectionOfList = (items: string[]): SectionName | undefined =>
  ITEM_CUES.find(
    ([, cue]) =>
      items.length > 1 && items.filter((item) => cue.test(item)).length > LIST_MAJORITY * items.length,
  )?.[0];

export const sectionOfHeading = (text: string): SectionName | undefined => {
  const own = OTHER_HEADINGS.find(([, pattern]) => pattern.test(text));
  if (own) return own[0];
  const kind = sectionOf(text.replace(/\bwill you\b/i, 'you will'));
  return kind === 'applying' ? 'details' : kind;
};

const RUN_IN_HEADING =
  /^(?:(?:\w+ ){0,2}(?:responsibilities|duties|qualifications|requirements|benefits)|what you'll (?:do|need|bring|get)|(?:what )?we offer)(?=:| \(|(?<=ies|ons|nts)[a-z]{3})/i;
const BURIED_HEADING =
  /[a-z.)](?:Key |Job |Minimum )?(?:Responsibilities|Duties|Qualifications|Requirements|Benefits)|(?<!^|\n)(?:Responsibilities|Duties|Qualifications|Requirements)[A-Z]/;

/** A text that has lost its line breaks cannot be cut between its sections. */
export const hasBuriedHeading = (markdown: string): boolean => BURIED_HEADING.test(markdown);

/** For a paragraph that opens with its heading: "Responsibilities: Assist the team". */
export const sectionOfRunIn = (text: string): SectionName | undefined => {
  const heading = RUN_IN_HEADING.exec(text)?.[0];
  return heading && !/^travel/i.test(heading) ? sectionOfHeading(heading) : undefined;
};

/** For a line such as "Job summary: …" or "Employer: Acme". */
export const sectionOfLabel = (text: string): SectionName | undefined => {
  const [, label, rest = ''] = /^([^.:]{3,40}): (.+)/.exec(text) ?? [];
  if (!label) return undefined;
  return sectionOfHeading(label) ?? (rest.length <= MAX_LABELLED_LENGTH ? 'details' : undefined);
};
