import { anyOf, WISHED_FOR } from './patterns';

/** What a heading announces. `details` is a label such as "Location" or "Closing date". */
export type SectionKind =
  'duties' | 'required' | 'preferred' | 'benefits' | 'about' | 'legal' | 'applying' | 'details';

const YOU_WILL = /you(?:'ll| will| would|'d)/.source;

const LEGAL = anyOf(
  /equal (?:employment|opportun)|\beeo\b|affirmative|diversit|inclusi(?:on|ve)|\bequality|belonging|accommodations?\b(?! and)/,
  /privacy|disclaimer|(?<!pay |salary )disclosure|\bnotices?\b|e-verify|fair chance|(?:staffing|recruit\w+|hire) agenc|fraud|scam/,
  /land acknowledg|employment equity|datenschutz|inklusion|égalité|igualdad/,
);
const PREFERRED = anyOf(
  WISHED_FOR,
  /^(?:bonus|assets?|pluses|plus|ideally|wunsch)$|^(?:assets|ideally|bonus(?! (?:and|&|pay|scheme|plan|struct)))\b|\(assets?\)/,
  /stand out|set\w* you apart|extra credit|even better|(?:great|love|nice) (?:it )?if you|(?:additional|secondary) (?:qualif|skills)|highly valued|^preference/,
  /schön zu haben|atouts?\b|se valora|deseable|valorable|mile widziane/,
);
/** "Required and preferred qualifications" holds requirements. */
const FIRM = /\b(?:required|minimum|essential|must)\b(?<!not \w+)/i;
const APPLYING = anyOf(
  /how to apply|^(?:to )?apply\b|application (?:process|procedure|instruction|question|requirement)|next steps|^referral/,
  /(?:interview|hiring|recruitment|selection) (?:process|stages?|steps)|^interested\b|get in touch|^contact\b|submit (?:a|your)/,
  /bewerbung|interesse geweckt|^interessiert|processus de recrutement|comment postuler|proceso de selección/,
);
const BENEFITS = anyOf(
  /benefits?\b(?! (?:admin|manage))|perks|compensation|^(?:base |the )?(?:salary|pay|wage|remuneration|package)\b|\b(?:pay|salary|hourly) (?:range|rate)|rewards/,
  /\b(?:we|we'll|we can) (?:offer|provide)|on offer|\bcan offer|have to offer|pay types|our offer|in it for you|in return|what we'll (?:bring|do for you|give)|^why (?:join|work|us|choose|intern|should you|you)/,
  new RegExp(
    `(?:${YOU_WILL}|you) (?:get|gain|enjoy|receive|appreciate|learn$|love(?! doing))|what you can expect(?: from|$)`,
  ),
  /wir (?:dir |ihnen )?bieten|bieten wir|unser angebot|vorteile|vergütung|nous (?:vous )?offrons|avantages|rémunération|ofrecemos|beneficios|oferujemy/,
);
/** Headings about the person sought. They come before duties: "What you bring to the role". */
const THE_PERSON = anyOf(
  /about you\b|who you are|^you (?:are|have)$|^(?:the )?(?:ideal|right|successful) (?:candidate|profile)(?!'s resp)|(?:candidate|person) (?:profile|spec)/,
  new RegExp(
    `(?:${YOU_WILL}|you)(?: should| must| may| might)? (?:need|bring|have(?! the (?:\\w+ )?(?:opp|chance))|add|offer|thrive)`,
  ),
  /\b(?:we|we're|we are|are we) (?:look(?:ing)? for|seek(?:ing)?|need|expect)|looking for someone|(?:good|great|right) (?:fit|match)|a match if|successful if|make you successful|who should apply|love this (?:role|job) if|someone who|personal (?:spec|qualit)/,
  /\b(?:dein|ihr|votre|your|tu) p[er]+o?fil|^p[er]+o?fil|mitbring|bringst du|bringen sie|auszeichnet|zeichnet (?:dich|sie) aus|wir suchen|buscamos/,
);
const DUTIES = anyOf(
  /responsib|\bduties\b|accountabilit|\btasks\b|(?:essential|job|main|key|primary) functions?|day.to.day|(?:typical|a) day\b|day.in.the.life/,
  new RegExp(
    `what ${YOU_WILL} (?!need)|${YOU_WILL}(?: be)?(?: doing)?$|${YOU_WILL} (?:make|help|work on)|what you do|things you`,
  ),
  /^(?:about )?(?:the|this|your) (?:role|job|position|opportunity|internship|work|impact|mission|challenge)\b|^(?:role|position)$/,
  /^(?:general )?(?:job|role|position|internship) (?:description|summary|overview|purpose|objective)|(?:purpose|scope) of the (?:role|job)|in this role|success looks like|example projects/,
  /aufgabe|tätigkeit|deine rolle|erwartet (?:dich|sie)$|(?:dich|sie) erwartet|\b(?:vos|tes|les) missions|^missions$|^le poste|du poste|funciones|responsabili|obowiązki|opis stanowiska/,
);
const REQUIRED = anyOf(
  /require|qualifi[ck]ation|must.have|^essentials?\b|minimum|eligib|criteria|prerequisite|skills|\bexp[eé]rience\b|^education|knowledge|abilities/,
  /competenc|attributes|characteristics|certifications?\b|licen[cs](?:e|ure)|conditions? of employment|condition\(s\)|clearance|physical demands/,
  /anforderung|voraussetzung|kenntnisse|compétences|prérequis|requisitos|wymagania/,
);
const ABOUT = anyOf(
  /^(?:more |a (?:little )?bit )?about\b|who (?:we are|are we)|what we(?:'re| are)? (?:do|build|value)|how we work|^life at|^working at|get to know/,
  /^(?:our|the) (?:\w+ )?(?:company|team|story|mission|vision|values|culture|purpose|history|client|organi[sz]ation|stack)\b|^(?:company|team|department) (?:overview|description|profile)/,
  /^(?:tech(?:nology)? stack|culture|mission|values|company)$|(?:tools|technologies) we use|^we use$/,
  /über uns|wer wir sind|unsere (?:mission|werte)|unternehmen|à propos|qui sommes|l'entreprise|sobre nosotros|quiénes somos/,
);
const DETAILS =
  /^(?:[\w-]+ )?(?:locations?|schedule|hours(?: of work)?|type|deadline|dates?|duration|title|department|shift|reports to)$|^(?:job |position )?details$|^work(?:ing)? (?:conditions|environment|style)$|^additional information$|^ability to commute|^reporting/i;

/** The first that fits wins. */
const RULES: [SectionKind, (heading: string) => boolean][] = [
  ['legal', (heading) => LEGAL.test(heading)],
  ['preferred', (heading) => PREFERRED.test(heading) && !FIRM.test(heading)],
  ['applying', (heading) => APPLYING.test(heading)],
  ['benefits', (heading) => BENEFITS.test(heading)],
  ['required', (heading) => THE_PERSON.test(heading)],
  ['duties', (heading) => DUTIES.test(heading)],
  ['required', (heading) => REQUIRED.test(heading)],
  ['about', (heading) => ABOUT.test(heading)],
  ['details', (heading) => DETAILS.test(heading)],
];

const MAX_HEADING_LENGTH = 90;
const DECORATION = /^[^\p{L}]+|[^\p{L})]+$/gu;

/** The kind of section under a heading, given as plain text. Unknown for one such as "Data management". */
export const sectionOf = (heading: string): SectionKind | undefined => {
  if (heading.length > MAX_HEADING_LENGTH) return undefined;
  const words = heading.replaceAll('’', "'").replace(DECORATION, '');
  return RULES.find(([, fits]) => fits(words))?.[0];
};

const LIST_ITEM = /^(?:[-+*>] |[•·▪●➢]|\d{1,2}\\?[.)] )/;
/** Plain text has no markup, so there a heading is known by its words. */
const PLAIN_HEADING = anyOf(
  /^(?:[\w/&-]+ ){0,3}(?:qualifications?|requirements|responsibilities|duties|benefits|perks|skills|to.haves?|preferred|compensation)$/,
  /^(?:about (?:us|you|the \w+)|(?:what|who) (?:we|you)['’\w ]{2,22}\??|(?:job|role|position) (?:description|summary|overview))$/,
);

export const isListItem = (line: string): boolean => LIST_ITEM.test(line);

export const isPlainHeading = (text: string): boolean => PLAIN_HEADING.test(text);

/** Whether a line of Markdown, whose words are `text`, serves as a heading. */
export const isHeading = (line: string, text: string): boolean =>
  text.length <= MAX_HEADING_LENGTH &&
  (line.startsWith('#') ||
    (line.startsWith('**') && line.endsWith('**')) ||
    (!isListItem(line) && (text.endsWith(':') || isPlainHeading(text))));
