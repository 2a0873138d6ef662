import type { RoleFamilies } from './entry';

export const law: RoleFamilies = {
  'Legal practice': {
    Lawyer: {
      titles: `attorney, solicitor, barrister, counsel, litigator, prosecutor,
        legal advisor/adviser/consultant/officer/manager/director, Rechtsanwalt, Rechtsanwältin, Anwalt,
        Jurist, Volljurist, avocat, abogado`,
      fields: 'legal, law, litigation, Recht, juridique, droit, derecho',
      near: 'Paralegal, Law clerk, Contract manager, Patent attorney',
    },
    Paralegal: {
      titles: `legal assistant/secretary/administrator/executive, legal administrative assistant,
        litigation assistant/secretary, conveyancer, notary, Rechtsanwaltsfachangestellte,
        assistant juridique`,
      near: 'Law clerk, Administrative assistant',
    },
    'Law clerk': {
      titles: `judicial clerk/intern, legal/law intern/trainee/extern/researcher, trainee solicitor,
        articling student, court clerk, Rechtsreferendar`,
      fields: 'training contract, vacation scheme, pupillage',
    },
    'Patent attorney': {
      titles: 'patent/trademark/IP agent/examiner/counsel/attorney',
      fields: 'patent, intellectual property, trademark',
    },
    'Contract manager': {
      titles: 'contracts administrator/specialist/analyst/negotiator/officer, contracting officer',
      fields: 'contract management/administration',
    },
  },
  Compliance: {
    'Compliance officer': {
      fields: 'compliance, conformité, cumplimiento',
      vague: 'governance, ethics',
      near: 'Regulatory affairs specialist, Privacy officer, Lawyer',
    },
    'Regulatory affairs specialist': {
      fields: 'regulatory, regulatory affairs, affaires réglementaires',
      near: 'Quality specialist',
    },
    'Privacy officer': { titles: 'DPO', fields: 'privacy, data protection, Datenschutz' },
    'Content moderator': {
      titles: 'content reviewer',
      fields: 'trust and safety, content moderation',
      near: 'Fraud analyst',
    },
  },
  Policy: {
    'Policy analyst': {
      titles: 'lobbyist, legislative assistant/aide, civil servant, diplomat, political scientist',
      fields: `policy, public/government/external/international affairs,
        government/international relations, legislative, parliamentary, advocacy, Politik`,
      vague: 'government, political',
      near: 'Economist, Social researcher',
    },
  },
};
