import type { RoleFamilies } from './entry';

export const society: RoleFamilies = {
  'Social care': {
    'Social worker': {
      titles: 'LCSW, MSW, LMSW, Sozialarbeiter, Sozialpädagoge, assistant/travailleur/trabajador social',
      fields: 'social work/services/care, child welfare/protection, soziale Arbeit, trabajo social',
      near: 'Case manager, Youth worker',
    },
    'Case manager': {
      titles: `caseworker, case worker, care coordinator/manager, family/victim advocate, probation officer,
        eligibility worker/specialist`,
      fields: 'case management',
      near: 'Counsellor',
    },
    'Youth worker': {
      titles: `youth counselor/specialist/mentor/advocate, youth care/support worker, éducateur,
        educador social`,
      fields: 'youth',
      vague: 'mentor',
    },
    'Program coordinator': {
      titles: `program/programme coordinator/assistant/officer/associate/specialist/administrator,
        volunteer coordinator/manager, community organizer/worker/liaison`,
      fields: `outreach, community engagement/development/relations, nonprofit, humanitarian,
        international development`,
    },
  },
  'Social research': {
    'Social researcher': {
      titles: `sociologist, anthropologist, demographer, social/behavioral/behavioural scientist,
        research analyst, qualitative researcher, Soziologe, sociologue`,
      fields: 'sociology, anthropology, social research/science, monitoring and evaluation',
      near: 'Market researcher',
    },
    Economist: {
      titles: 'economic analyst/consultant, econometrician, Volkswirt',
      fields: 'economics, econometrics',
      near: 'Financial analyst, Statistician',
    },
    'Urban planner': {
      titles: `town/city/regional/transport/transportation planner, urban designer, planning officer,
        Stadtplaner, urbaniste`,
      fields: 'urban/town planning, land use',
    },
    Historian: {
      titles: 'archaeologist, archeologist, Historiker, historien, historiador',
      fields: 'archaeology, heritage',
    },
  },
};
