import type { RoleFamilies } from './entry';

export const operations: RoleFamilies = {
  'Human resources': {
    'HR generalist': {
      titles: `HR assistant/coordinator/administrator/specialist/officer/advisor, Personalreferent,
        Personalsachbearbeiter, people consultant/analyst/advisor/coordinator/generalist/specialist`,
      fields: `HR, human resources/capital, people operations/ops/team, people and culture, personnel, HRIS,
        Personalwesen, Personalmanagement, RH, ressources humaines, RRHH, recursos humanos,
        employee lifecycle/services, workforce planning`,
      vague: 'people',
      near: `HR manager, Recruiter, Employee relations specialist, Compensation analyst,
        Training specialist`,
    },
    'HR manager': {
      titles: `HRBP, CHRO, HR director/lead/head, HR/people business partner, people partner,
        human resources manager/director, human resources business partner, director/head/VP of HR/people,
        director/head/VP of human resources, chief people officer, Personalleiter, DRH, responsable RH`,
      near: 'Employee relations specialist',
    },
    Recruiter: {
      titles: `sourcer, headhunter, talent partner/scout, Personalberater, Personalvermittler, recruteur,
        reclutador, talent advisor/specialist/coordinator/consultant,
        placement/employment consultant/specialist/officer, resourcer, candidate coordinator/specialist`,
      fields: `recruiting, recruitment, talent acquisition, staffing, resourcing, executive search,
        recrutement, selección de personal`,
      vague: 'talent',
    },
    'Compensation analyst': {
      titles: 'benefits analyst/specialist/administrator/coordinator/manager/consultant',
      fields: 'compensation, total rewards, compensation and benefits, global mobility',
      vague: 'benefits, reward',
    },
    'Employee relations specialist': {
      fields: `employee/labor/labour/industrial relations, employee engagement/experience,
        diversity and inclusion, DEI`,
    },
    'Training specialist': {
      titles: `corporate/technical/sales/software/IT trainer,
        training manager/coordinator/officer/consultant/director, formateur, formador,
        training assistant/instructor/lead/supervisor/facilitator, learning specialist/consultant/manager,
        skills/process trainer`,
      fields: `learning/training and development, L&D, talent/organizational development, talent management,
        Personalentwicklung`,
      vague: 'trainer, training, facilitator',
      near: 'Instructional designer',
    },
  },
  Administration: {
    'Administrative assistant': {
      titles: `administrative/admin/office/clerical/administration assistant/coordinator/associate/officer/specialist/clerk/support/aide,
        secretary, team assistant, Bürokaufmann, Industriekaufmann, Bürokraft, Teamassistenz, Sekretär,
        assistant administratif/administrative, adjoint administratif/administrative, secrétaire,
        administrativo, secretario`,
      fields: 'clerical, secretarial, Büromanagement, Verwaltung',
      vague: `admin, administrator, administration, assistant, clerk, office, Sachbearbeiter, Assistent,
        Assistenz, Büro, asistente`,
      near: 'Executive assistant, Receptionist, Office manager, Data entry clerk',
    },
    'Executive assistant': {
      titles: `personal assistant, executive secretary/coordinator, executive administrative assistant,
        administrative business partner, assistant/PA/EA to, Assistenz der Geschäftsführung,
        assistant de direction, asistente de dirección`,
      near: 'Office manager',
    },
    Receptionist: {
      titles: `front desk/office, switchboard/telephone operator, greeter, Rezeptionist, réceptionniste,
        recepcionista`,
      fields: 'reception, Empfang, accueil',
      near: 'Medical receptionist, Guest services agent',
    },
    'Office manager': {
      titles: `office administrator/supervisor,
        administrative/administration/admin manager/director/supervisor, workplace coordinator/manager,
        Büroleiter, responsable administratif`,
      fields: 'workplace experience',
      near: 'Receptionist',
    },
    'Data entry clerk': {
      titles: `typist, transcriptionist, transcriber, data entry operator/specialist, data processor/clerk,
        word processor, opérateur de saisie`,
      fields: 'data entry, order entry, Datenerfassung',
      near: 'Records clerk',
    },
    'Records clerk': {
      titles: 'file/filing/mail/mailroom/scanning clerk, document controller/specialist, records manager',
      fields: 'document control, records management, mailroom',
      vague: 'records',
      near: 'Archivist',
    },
  },
  'Business operations': {
    'Operations manager': {
      titles: `COO, chief operating/operations officer, operations director/supervisor/lead/head,
        director/head/VP/manager of operations, Betriebsleiter, responsable d'exploitation,
        gerente/director de operaciones`,
      near: 'Operations analyst, General manager',
    },
    'Operations analyst': {
      titles: 'operations coordinator/specialist/associate/officer/executive/administrator',
      fields: 'back/middle office',
      vague: 'operations, ops, operaciones',
      near: 'Business analyst',
    },
    'Facilities manager': {
      titles: 'building manager, Objektleiter',
      fields: 'facilities, facility, Gebäudemanagement',
      near: 'Office manager',
    },
  },
  'Supply chain': {
    'Supply chain analyst': {
      fields: "supply chain, SCM, chaîne d'approvisionnement, cadena de suministro",
      near: 'Logistics coordinator, Buyer, Supply planner',
    },
    'Logistics coordinator': {
      titles: `logistician, freight forwarder/broker,
        transport/transportation/fleet/traffic manager/coordinator/supervisor, Speditionskaufmann,
        logisticien, transport/transportation analyst/specialist/director, fleet administrator, expeditor,
        expediter`,
      fields: 'logistics, freight, Logistik, Spedition, logistique',
      vague: 'transport, transportation, fleet',
      near: 'Dispatcher, Customs specialist, Warehouse manager, Supply planner',
    },
    Buyer: {
      titles: `purchaser, category/commodity/vendor/supplier manager, Einkäufer, acheteur, comprador,
        supply manager/specialist/officer`,
      fields: 'procurement, purchasing, purchase, sourcing, vendor management, Einkauf, achats, compras',
      near: 'Contract manager, Supply planner',
    },
    'Supply planner': {
      titles: `materials manager/coordinator,
        demand/production/materials/inventory/capacity/master planner/scheduler,
        production/materials controller`,
      fields: 'demand/production/supply planning, S&OP, Arbeitsvorbereitung',
      vague: 'planner, scheduler, planning',
      near: 'Inventory specialist',
    },
    'Customs specialist': {
      titles: 'customs broker, trade compliance specialist/manager',
      fields: 'customs, import, export, Zoll, douane, aduanas',
    },
    Dispatcher: { titles: 'Disponent, répartiteur', fields: 'dispatch' },
  },
  Warehousing: {
    'Warehouse worker': {
      titles: `warehouse associate/operative/operator/assistant, picker, packer,
        material/package/freight/baggage handler, order selector, loader, unloader, warehouseman, Lagerist,
        Lagerhelfer, Kommissionierer, magasinier, préparateur de commandes, manutentionnaire, mozo,
        magazynier`,
      fields: 'warehouse, warehousing, fulfillment, Lager, Lagerlogistik, entrepôt, almacén',
      near: 'Forklift operator, Shipping clerk, Inventory specialist',
    },
    'Forklift operator': {
      titles: `forklift driver, lift/reach truck operator/driver, Staplerfahrer, Gabelstaplerfahrer,
        cariste, carretillero`,
      fields: 'forklift',
    },
    'Shipping clerk': {
      titles: 'shipper, receiver',
      fields: 'shipping, receiving, Versand',
      near: 'Logistics coordinator',
    },
    'Inventory specialist': {
      titles: `inventory/stock controller, storekeeper, store keeper, parts specialist/advisor/manager,
        stockroom/storeroom/supply/materials/parts clerk/attendant/technician`,
      fields: 'inventory, stock control, inventario',
    },
    'Warehouse manager': {
      titles: `warehouse/distribution/fulfillment/depot manager/supervisor/lead,
        distribution center manager, warehouse operations manager, Lagerleiter, jefe de almacén`,
      near: 'Inventory specialist, Operations manager',
    },
  },
  Driving: {
    'Delivery driver': {
      titles: `driver, courier, rider, mail/letter carrier, postman, Fahrer, Zusteller, Kurier, livreur,
        repartidor`,
      near: 'Truck driver, Passenger driver',
    },
    'Truck driver': {
      titles: `CDL/HGV/LGV/lorry/OTR/trailer/tanker/flatbed/AZ driver, class/CDL A/B/1 driver, trucker,
        owner operator, LKW Fahrer, Kraftfahrer, Berufskraftfahrer, chauffeur routier, camionero`,
      fields: 'CDL',
    },
    'Passenger driver': {
      titles: `bus/taxi/shuttle/coach/train/tram driver/operator, chauffeur, valet, Busfahrer, Lokführer,
        taxista`,
      vague: 'conductor, conducteur',
    },
  },
  Aviation: {
    Pilot: {
      titles: 'airline/helicopter/commercial/drone pilot, first officer, flight instructor',
      vague: 'pilot, aviation',
      near: 'Air traffic controller',
    },
    'Flight attendant': {
      titles: "cabin crew, air hostess, stewardess, Flugbegleiter, hôtesse de l'air, azafata",
      near: 'Airport agent',
    },
    'Airport agent': {
      titles: 'ramp/gate/ticket agent, passenger service agent, ground staff/crew',
      vague: 'airport',
      near: 'Travel agent',
    },
    'Air traffic controller': { titles: 'flight dispatcher, Fluglotse' },
  },
  Kitchens: {
    Cook: {
      titles: 'line/prep/grill cook, commis, pizza maker, Koch, Köchin, cuisinier, cocinero',
      fields: 'culinary, cuisine, cocina',
      near: 'Chef, Kitchen assistant, Baker, Food service worker',
    },
    Chef: {
      titles: 'sous/head/executive chef, chef de cuisine/partie, kitchen manager, Küchenchef',
      vague: 'chef',
      near: 'Baker, Restaurant manager',
    },
    'Kitchen assistant': {
      titles: `dishwasher, kitchen porter/helper/hand/staff, catering assistant, dietary aide, Küchenhilfe,
        Spüler, plongeur, ayudante de cocina`,
      fields: 'kitchen, Küche',
      near: 'Food service worker',
    },
    Baker: {
      titles: `pastry chef/cook, cake decorator, Bäcker, Konditor, boulanger, pâtissier, panadero,
        pastelero`,
      fields: 'bakery, pastry',
    },
    Butcher: { titles: 'meat cutter/clerk, fishmonger, Metzger, Fleischer, boucher, carnicero' },
  },
  'Food and drink service': {
    Waiter: {
      titles: `waitress, restaurant/food/banquet/cocktail server, wait/waiting staff, waitstaff, busser,
        food runner, hostess, Kellner, Servicekraft, serveur, camarero, mesero, maître d'hôtel,
        dining room attendant`,
      fields: 'restaurant, front of house, dining, Gastronomie',
      vague: 'server, host',
      near: 'Bartender, Food service worker, Barista',
    },
    Bartender: {
      titles: 'barman, barmaid, barback, bar staff, mixologist, sommelier, Barkeeper',
      vague: 'bar',
      near: 'Barista',
    },
    Barista: {
      fields: 'coffee shop, café',
      near: 'Food service worker, Cashier',
    },
    'Food service worker': {
      titles: `crew member, restaurant team member, counter/cafeteria/concession attendant, sandwich artist,
        équipier, employé polyvalent`,
      fields: 'food service, fast food, cafeteria, catering, restauration',
      vague: 'team member',
      near: 'Cashier',
    },
    'Restaurant manager': {
      titles: `bar/catering/banquet/café/beverage/F&B manager/supervisor/director,
        restaurant general/assistant manager, restaurant supervisor,
        food service manager/director/supervisor, Restaurantleiter`,
      fields: 'food and beverage',
      near: 'Hotel manager',
    },
  },
  'Hotels and travel': {
    'Guest services agent': {
      titles: `concierge, night auditor, hotel receptionist, front desk agent, bellman, reservations agent,
        Hotelfachmann`,
      fields: 'guest service/relations/experience, hotel, hospitality, hôtellerie, hostelería',
      near: 'Hotel manager, Travel agent',
    },
    'Hotel manager': {
      titles: `resort/hospitality/reservations manager, front office/desk manager, hotel general manager,
        guest services manager, Hoteldirektor`,
    },
    'Travel agent': {
      titles: `travel consultant/advisor/coordinator/counselor/specialist/manager, tour operator,
        agent de voyages, agente de viajes`,
      fields: 'tourism, Tourismus, turismo',
      near: 'Tour guide',
    },
    'Tour guide': {
      titles: 'tour leader, museum/tourist guide, Reiseleiter, guía turístico',
      vague: 'guide',
    },
  },
  Cleaning: {
    Cleaner: {
      titles: `janitor, custodian, housekeeper, maid, room/laundry attendant, porter, caretaker,
        car detailer/washer, Reinigungskraft, Gebäudereiniger, agent d'entretien, femme de chambre,
        limpiador, houseman, sanitation worker/technician, refuse/garbage collector`,
      fields: `cleaning, housekeeping, janitorial, custodial, laundry, environmental services, Reinigung,
        nettoyage, limpieza`,
      near: 'Kitchen assistant',
    },
  },
  'Protective services': {
    'Security guard': {
      titles: `security officer/supervisor/agent/manager, patrol/protection officer, door supervisor,
        bodyguard, Sicherheitsmitarbeiter, agent de sécurité, vigilante, watchman, bouncer, doorman,
        patrolman, security/CCTV/surveillance operator`,
      fields: `loss prevention, asset protection, physical security, executive protection,
        protective services`,
      vague: 'security',
      near: 'Police officer',
    },
    'Police officer': {
      titles: `detective, sheriff, constable, trooper, correctional/corrections/prison/detention officer,
        special agent, Polizist, policier, policía`,
      fields: 'police, law enforcement',
      vague: 'investigator, investigations',
      near: 'Intelligence analyst',
    },
    Firefighter: {
      titles: 'fire fighter/officer/chief/marshal, fireman, Feuerwehrmann, pompier, bombero',
      fields: 'emergency management',
      near: 'Paramedic',
    },
    Soldier: {
      titles: 'infantryman, sergeant, platoon/squad leader, army/military/naval officer, Soldat',
      fields: 'infantry',
      vague: 'military, army, navy',
    },
    'Intelligence analyst': { titles: 'intelligence officer/specialist, OSINT analyst, all source analyst' },
  },
  'Personal care': {
    Hairdresser: {
      titles: 'hairstylist, stylist, barber, cosmetologist, Friseur, coiffeur, peluquero',
      fields: 'hair, salon',
      near: 'Beautician',
    },
    Beautician: {
      titles: `esthetician, aesthetician, beauty/spa therapist, makeup artist, make up artist,
        nail technician, Kosmetiker, esthéticien, esteticista`,
      vague: 'beauty, spa',
      near: 'Massage therapist',
    },
  },
};
