import type { RoleFamilies } from './entry';

export const design: RoleFamilies = {
  'Digital design': {
    'UX designer': {
      titles: `UX/UI/product/interaction/experience/interface/service/app designer,
        information/UX architect`,
      fields: 'UX, UI, user experience/interface, product/interaction design',
      near: 'UX researcher, Web designer, Graphic designer',
    },
    'UX researcher': {
      titles: 'user/design/experience/usability researcher',
      fields: 'UX/user research, usability, human factors, user experience research',
      near: 'Market researcher',
    },
    'Web designer': {
      titles: 'website/digital/interactive designer, Webdesigner',
      fields: 'web design, Webdesign',
      near: 'Graphic designer',
    },
  },
  'Visual design': {
    'Graphic designer': {
      titles: `visual/brand/communication/marketing/creative/print/layout/packaging/presentation designer,
        graphic/production/layout artist, artworker, Grafiker, Grafikdesigner, Mediengestalter, graphiste,
        infographiste, diseñador gráfico`,
      fields: 'graphic/visual/brand design, Grafikdesign, diseño gráfico, prepress',
      vague: 'designer, design, diseñador, graphics',
      near: 'Art director, Illustrator, Motion designer',
    },
    'Art director': {
      titles: `creative/design director/manager/lead, director/head of design, directeur artistique,
        director creativo`,
      vague: 'creative',
    },
    Illustrator: {
      titles: 'concept/storyboard/digital/2D artist, cartoonist, illustrateur, ilustrador',
      fields: 'illustration',
      near: 'Artist, Animator',
    },
    'Motion designer': {
      titles: 'motion graphics designer/artist, multimedia designer/artist',
      fields: 'motion graphics/design',
      near: 'Animator, Video editor',
    },
    Animator: {
      titles: `3D/VFX/CG/character/environment/technical/game/lighting artist,
        3D modeler/designer/generalist, compositor`,
      fields: 'animation, VFX, visual effects',
      near: 'Game designer',
    },
    'Game designer': { titles: 'level/narrative designer', fields: 'game design' },
  },
  'Spaces and products': {
    Architect: {
      titles: 'architectural designer/assistant/technologist/technician, project/design architect',
      fields: 'architectural, Architektur',
      vague: 'architect, architecture, Architekt, arquitecto',
      near: 'Interior designer, Landscape architect, Urban planner',
    },
    'Interior designer': {
      titles: `interior architect/decorator, kitchen/lighting designer, space planner, Innenarchitekt,
        architecte d'intérieur, interiorista`,
      fields: 'interior design',
    },
    'Landscape architect': {
      titles: 'landscape/garden designer',
      fields: 'landscape architecture',
      near: 'Urban planner',
    },
    'Industrial designer': {
      titles: 'furniture/toy/automotive designer, Industriedesigner',
      fields: 'industrial design',
      near: 'Mechanical engineer, UX designer',
    },
    'Fashion designer': {
      titles: `apparel/textile/footwear/costume/jewelry/technical designer, fashion stylist, pattern maker,
        tailor, seamstress, Modedesigner, couturier`,
      fields: 'fashion design',
      vague: 'fashion, apparel, textile',
    },
  },
};
