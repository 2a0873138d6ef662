import type { RoleFamilies } from './entry';

export const marketing: RoleFamilies = {
  Marketing: {
    'Marketing specialist': {
      titles: 'marketer, marketing coordinator/assistant/associate/executive/officer',
      fields: 'marketing, mercadotecnia, mercadeo',
      near: `Marketing manager, Digital marketer, Social media manager, Communications specialist,
        Event planner, Content marketer, Brand manager, Market researcher, Product marketing manager`,
    },
    'Marketing manager': {
      titles: `CMO, chief marketing officer, marketing director/lead, director/head/VP of marketing,
        Marketingleiter, responsable/directeur marketing`,
      near: 'Brand manager, Product marketing manager, Digital marketer',
    },
    'Digital marketer': {
      titles: `digital/online/growth/performance/internet marketing manager/specialist/executive/coordinator/associate/assistant,
        growth marketer/hacker/manager, digital strategist, campaign manager`,
      fields: `digital/online/growth/performance/internet/affiliate marketing, marketing digital,
        demand generation, paid search/social/media, PPC, SEM, user acquisition`,
      vague: 'growth',
      near: 'SEO specialist, Social media manager, Email marketer, E-commerce manager, Media planner',
    },
    'SEO specialist': { fields: 'SEO, search engine', near: 'Content marketer' },
    'Email marketer': {
      titles: `CRM manager/specialist, email/lifecycle/CRM marketing manager/specialist,
        marketing operations manager`,
      fields: 'email/lifecycle/CRM/retention marketing, marketing automation/operations',
      vague: 'CRM',
    },
    'Social media manager': {
      titles: 'community manager, influencer, social media marketing manager/specialist',
      fields: 'social media, influencer marketing, community management, réseaux sociaux, redes sociales',
      near: 'Content marketer, Copywriter',
    },
    'Content marketer': {
      titles: `content creator/strategist/manager/producer/specialist/coordinator,
        content marketing manager/specialist, créateur de contenu, creador de contenido`,
      fields: 'content marketing/creation/strategy',
      vague: 'content',
      near: 'Copywriter, Editor',
    },
    'Brand manager': {
      titles: 'brand strategist, brand/trade marketing manager, chef de marque',
      fields: 'brand, branding, brand/trade/shopper marketing',
      near: 'Product marketing manager',
    },
    'Product marketing manager': { titles: 'PMM, product marketer', fields: 'product marketing' },
    'Media planner': {
      titles: 'media buyer/manager/strategist, account planner, Mediaplaner',
      fields: `advertising, ad operations, programmatic, media planning/buying, Werbung, publicité,
        publicidad`,
    },
    'Market researcher': {
      titles: 'market/marketing analyst, market/marketing research analyst, survey interviewer',
      fields: `market research/intelligence, consumer/customer insights, marketing analytics,
        Marktforschung`,
      near: 'Data analyst',
    },
    'E-commerce manager': { titles: 'marketplace manager', fields: 'e commerce, ecommerce' },
  },
  Communications: {
    'Communications specialist': {
      titles: 'publicist, press officer/secretary, spokesperson, Pressesprecher, attaché de presse',
      fields: `communications, comms, PR, public/media relations, marcom, Kommunikation,
        Öffentlichkeitsarbeit, comunicación, relaciones públicas, analyst relations, corporate affairs`,
      near: 'Copywriter, Journalist, Social media manager',
    },
    Copywriter: {
      titles: `copy/content/SEO/marketing/UX/web writer, content designer, blogger, Texter,
        concepteur rédacteur`,
      fields: 'copywriting, content writing',
      near: 'Writer',
    },
    'Event planner': {
      titles: `wedding/meeting/conference planner/coordinator/manager, event producer,
        Veranstaltungskaufmann`,
      fields: 'events, event management/marketing/planning, Veranstaltung, événementiel',
    },
    Fundraiser: {
      titles: 'development officer, director of development, grant writer, canvasser',
      fields: `fundraising, major gifts, donor, philanthropy, advancement, annual giving, grants,
        individual giving`,
      near: 'Program coordinator',
    },
  },
};
