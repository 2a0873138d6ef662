import type { RoleFamilies } from './entry';

export const sales: RoleFamilies = {
  Sales: {
    'Sales representative': {
      titles: `salesperson, salesman,
        sales rep/executive/consultant/agent/specialist/professional/officer/person, territory manager,
        Vertriebsmitarbeiter, Handelsvertreter, attaché/délégué commercial, représentant,
        representante/ejecutivo de ventas, asesor/agente comercial, territory representative/executive,
        selling specialist, Vertriebspartner`,
      fields: 'sales, outside/field sales, Vertrieb, Außendienst, vente',
      near: `Account executive, Sales development representative, Account manager, Sales manager,
        Retail sales associate, Business development manager`,
    },
    'Account executive': {
      titles: "AE, sales account executive, ejecutivo de cuentas, ingénieur d'affaires",
      fields: 'enterprise sales',
      near: 'Account manager, Business development manager, Sales development representative',
    },
    'Sales development representative': {
      titles: `SDR, BDR, business/account/market/lead development representative,
        inside sales representative/rep/executive/specialist/associate, telemarketer, appointment setter,
        télévendeur, customer development representative`,
      fields: 'inside sales, sales development, telesales, telemarketing, lead generation',
    },
    'Account manager': {
      titles: `account director/supervisor/coordinator/strategist/representative,
        client partner/manager/director, KAM, Kundenbetreuer, chargé d'affaires, responsable de comptes,
        gerente de cuentas`,
      fields: 'account management, key/national/strategic account, grands comptes',
      near: 'Customer success manager, Business development manager, Sales manager',
    },
    'Business development manager': {
      titles: 'BDM, business developer, partner/channel/alliance manager',
      fields: 'business/partner development, partnerships, alliances, new business, desarrollo de negocio',
      near: 'Sales manager',
    },
    'Sales manager': {
      titles: `sales director/lead/leader/supervisor/head, director/head/VP of sales,
        sales and marketing manager/director, commercial director/manager, chief revenue/commercial officer,
        Vertriebsleiter, Verkaufsleiter, directeur/responsable commercial, jefe/gerente de ventas,
        director comercial, sales team leader/lead/manager`,
      fields: 'sales management',
    },
    'Sales engineer': {
      titles: `solutions/presales/customer/application engineer, solutions/presales consultant,
        pre sales consultant/engineer, forward deployed engineer, Vertriebsingenieur, technico commercial`,
      fields: 'presales, pre sales, technical sales',
      near: 'Implementation consultant, Sales representative, Technical support engineer',
    },
    'Sales operations analyst': {
      titles: 'sales analyst/coordinator/administrator, Vertriebsassistent, assistant commercial',
      fields: `sales/revenue operations/enablement/strategy, sales support, RevOps, order management, bid,
        proposal, Vertriebsinnendienst, Innendienst, go to market, GTM`,
      near: 'Operations analyst',
    },
    'Medical sales representative': {
      titles: `medical/pharmaceutical representative/rep,
        pharmaceutical/device sales representative/specialist, Pharmareferent, délégué médical,
        visitador médico`,
      fields: 'medical/pharmaceutical sales',
      near: 'Sales representative',
    },
  },
  'Customer service': {
    'Customer service representative': {
      titles: `CSR, customer advisor/agent/representative,
        call/contact center/centre agent/representative/operator, service advisor/representative,
        support agent/representative/specialist, Kundenberater, téléconseiller, conseiller/chargé clientèle,
        conseiller client, teleoperador, client/member advisor/associate/representative,
        client care/relations, complaints handler/officer`,
      fields: `customer service/support/care/experience/relations, client service/support,
        call/contact center/centre, Kundenservice, Kundendienst, Kundensupport, service client/clientèle,
        atención al cliente, complaints, escalations`,
      vague: 'support, customer',
      near: 'Customer service manager, Receptionist, Customer success manager',
    },
    'Customer service manager': {
      titles: `customer service/support/care/experience manager/supervisor/director/lead,
        call/contact center/centre manager/supervisor, service/support manager,
        customer service team leader/lead, call center team leader/lead`,
      near: 'Customer success manager',
    },
    'Customer success manager': {
      titles: `CSM, technical account manager, client/customer relationship/relations manager,
        client services manager`,
      fields: 'customer/client/partner success, renewals',
      near: 'Implementation consultant',
    },
    'Implementation consultant': {
      titles: 'implementation/onboarding specialist/manager/engineer',
      fields: 'implementation, professional services',
    },
  },
  Retail: {
    'Retail sales associate': {
      titles: `sales/store/shop/retail associate/assistant/advisor/clerk,
        retail sales consultant/representative/specialist, customer assistant, beauty advisor, key holder,
        keyholder, personal shopper, Verkäufer, vendeur, conseiller de vente, dependiente, vendedor,
        retail salesperson, sprzedawca`,
      fields: 'retail, retail sales, Einzelhandel, Verkauf',
      vague: 'store, shop',
      near: 'Cashier, Stocker, Store manager, Customer service representative',
    },
    Cashier: {
      titles: `checkout operator/assistant, front end associate/clerk, Kassierer, caissier, hôte de caisse,
        cajero, kasjer`,
    },
    Stocker: {
      titles: `stock associate/assistant/clerk, shelf stacker, grocery/produce/deli clerk/associate,
        reponedor, employé libre service, stock person/worker, shelf filler`,
      fields: 'replenishment, stocking',
      near: 'Warehouse worker',
    },
    'Store manager': {
      titles: `store/shop/retail/boutique/department/floor/showroom manager/supervisor/leader/director,
        retail sales manager, Filialleiter, Marktleiter, responsable/directeur de magasin, chef de rayon,
        encargado/gerente de tienda, retail operations/area/district manager, store operations manager`,
      near: 'Merchandiser',
    },
    Merchandiser: {
      titles: 'merchandise planner/manager, allocator',
      fields: 'merchandising, merchandise',
      near: 'Buyer, Stocker, Retail sales associate',
    },
    'Brand ambassador': {
      titles: 'promoter, demonstrator, campus/student ambassador, promotional model/staff, promotor',
      vague: 'ambassador',
      near: 'Marketing specialist',
    },
  },
};
