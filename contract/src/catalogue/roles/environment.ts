import type { RoleFamilies } from './entry';

export const environment: RoleFamilies = {
  Environment: {
    'Environmental scientist': {
      titles: 'environmental consultant/specialist/technician/planner',
      fields: 'environmental, environmental science, Umwelt, environnement, medio ambiente, ambiental',
      vague: 'environment',
      near: 'Environmental engineer, Ecologist, Sustainability specialist',
    },
    'Environmental engineer': {
      titles: `water/wastewater/remediation engineer, water resources engineer, Umweltingenieur,
        ingeniero ambiental`,
      fields: 'environmental engineering, wastewater, water treatment',
    },
    'Sustainability specialist': {
      fields: `sustainability, ESG, climate, carbon, social responsibility, Nachhaltigkeit, RSE,
        développement durable, sostenibilidad`,
      near: 'Energy engineer',
    },
    'Energy engineer': {
      titles: `solar/wind/renewables engineer/technician/installer,
        energy analyst/manager/consultant/auditor, Energieberater`,
      fields: 'renewable, solar, wind energy/turbine, Photovoltaik',
      vague: 'energy, Energie',
    },
    Ecologist: {
      titles: `wildlife/marine/field/fisheries biologist, zoologist, botanist, conservationist, naturalist,
        ranger, forester, Förster`,
      fields: 'ecology, conservation, wildlife, forestry, natural resources',
    },
  },
  'Earth sciences': {
    Geologist: {
      titles: `geoscientist, geophysicist, hydrogeologist, hydrologist, meteorologist, oceanographer,
        Geologe, géologue`,
      fields: 'geology, geoscience, hydrology',
      near: 'Environmental scientist',
    },
    'GIS analyst': {
      titles: 'cartographer, geographer, GIS developer',
      fields: 'GIS, geospatial, remote sensing',
      near: 'Urban planner',
    },
  },
  'Land work': {
    'Farm worker': {
      titles: `farmer, farmhand, fruit picker, grower, ranch hand, Landwirt, Erntehelfer, agriculteur,
        ouvrier agricole, agricultor`,
      fields: 'farm, farming, harvest, livestock, greenhouse',
      near: 'Agronomist, Gardener',
    },
    Agronomist: {
      titles: 'agricultural/soil/crop/plant scientist, agricultural engineer, plant breeder, agronome',
      fields: 'agronomy, agriculture, agricultural, crop',
    },
    Gardener: {
      titles: `landscaper, groundskeeper, greenkeeper, horticulturist, arborist, tree surgeon, florist,
        landscape laborer/labourer, Gärtner, jardinier, paysagiste, jardinero`,
      fields: 'landscaping, horticulture, lawn, grounds maintenance',
    },
  },
};
