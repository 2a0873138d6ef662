import type { RoleFamilies } from './entry';

export const business: RoleFamilies = {
  'Product management': {
    'Product manager': {
      titles: `product owner/director/lead, director/head/VP of product, chief product officer, APM,
        Produktmanager, chef de produit, gerente de producto`,
      fields: 'product management/strategy/operations, Produktmanagement',
      vague: 'product, PM',
      near: 'Product marketing manager, Program manager, Business analyst, Scrum master',
    },
  },
  'Project management': {
    'Project manager': {
      titles: `project lead/leader/director, Projektmanager, Projektleiter, chef/chargé de projet,
        jefe/gerente/director de proyecto`,
      fields: 'project management, PMO, Projektmanagement, Projektleitung, gestion de projet',
      vague: 'project, Projekt',
      near: 'Program manager, Project coordinator, IT project manager',
    },
    'Project coordinator': {
      titles: `project assistant/administrator/officer/analyst/specialist/support/planner/scheduler,
        PMO analyst, planning engineer, Projektassistent, Projektkoordinator, project associate/executive,
        Projektassistenz`,
      fields: 'project controls',
      near: 'Program coordinator',
    },
    'Program manager': {
      titles: 'program/programme manager/director/lead, TPM',
      fields: 'program/programme management',
      near: 'IT project manager',
    },
    'IT project manager': {
      titles: 'technical/software/digital/technology/infrastructure project manager, delivery manager/lead',
      near: 'Scrum master',
    },
    'Scrum master': {
      titles: 'agile coach, release train engineer',
      fields: 'agile, scrum',
      near: 'Project manager',
    },
  },
  'Consulting and strategy': {
    'Management consultant': {
      titles: 'strategy/business/associate consultant, engagement manager, Unternehmensberater',
      fields: 'management consulting, Unternehmensberatung',
      vague: 'consultant, consulting, advisory, Berater, consultor',
      near: 'Strategy analyst, Business analyst, Change manager',
    },
    'Business analyst': {
      titles: "process/requirements/management analyst, analyste d'affaires, analista de negocio",
      fields: 'business analysis/process',
      vague: 'analyst, analista, business',
      near: 'Project coordinator',
    },
    'Strategy analyst': {
      titles: 'chief of staff, strategic planner, chief strategy officer, bizops',
      fields: `corporate/business strategy, strategic planning/initiatives, strategy and operations,
        business operations/planning`,
      vague: 'strategy, strategist, Strategie, innovation',
      near: 'Operations analyst',
    },
    'Change manager': {
      fields: 'change management, business/digital transformation',
      vague: 'transformation',
      near: 'Project manager',
    },
  },
  'General management': {
    'General manager': {
      titles: `country/business/regional/area/district/division/unit manager, regional director,
        Niederlassungsleiter, gerente general`,
      near: 'Chief executive, Operations manager, Store manager',
    },
    'Chief executive': {
      titles: `CEO, chief executive officer, managing/executive director, managing partner, business owner,
        entrepreneur, cofounder, Geschäftsführer, directeur/director général, company president,
        president and CEO, chairman, chairperson`,
      vague: 'founder, owner',
      near: 'Operations manager',
    },
    'Management trainee': {
      titles: `manager trainee, trainee manager, manager in training, graduate trainee,
        management associate, founder's associate`,
      fields: `leadership/rotational program/programme, leadership development program,
        business administration/management, BWL`,
      near: 'Assistant manager',
    },
    'Assistant manager': {
      titles: `deputy/duty/shift manager, shift supervisor/lead/leader, assistant general manager,
        Schichtleiter`,
      vague: "supervisor, team leader/lead, Teamleiter, chef d'équipe, encargado",
      near: 'Store manager, Restaurant manager',
    },
  },
  Property: {
    'Real estate agent': {
      titles: `realtor, estate/letting/leasing agent/consultant/negotiator/specialist,
        real estate broker/salesperson, property consultant, Immobilienmakler, agent/conseiller immobilier,
        agente inmobiliario`,
      fields: 'real estate, leasing, Immobilien, immobilier',
      near: 'Property manager',
    },
    'Property manager': {
      titles: `estate/apartment/leasing/resident/housing manager, housing officer, Immobilienverwalter,
        Hausverwalter, Objektverwalter`,
      fields: 'property management',
      vague: 'property',
      near: 'Facilities manager',
    },
    Appraiser: {
      titles: 'valuer, valuation surveyor, Gutachter, tasador',
      fields: 'appraisal',
      near: 'Real estate agent',
    },
  },
};
