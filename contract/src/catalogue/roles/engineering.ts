import type { RoleFamilies } from './entry';

export const engineering: RoleFamilies = {
  'General engineering': {
    Engineer: {
      vague: 'engineer, engineering, Ingenieur, ingeniero, ingénierie, ingeniería, inżynier',
      near: `Mechanical engineer, Electrical engineer, Civil engineer, Project engineer, Software engineer,
        Manufacturing engineer, Chemical engineer`,
    },
    'Project engineer': {
      titles: 'engineering project manager, Projektingenieur, ingénieur projet, ingeniero de proyectos',
      near: 'Construction manager, Project manager, Civil engineer',
    },
    'Systems engineer': {
      titles: 'integration/requirements engineer, Systemingenieur, ingénieur système',
      fields: 'systems engineering',
      near: 'Aerospace engineer, Systems administrator',
    },
    'Test engineer': {
      titles: `validation/verification/commissioning engineer, test technician, Testingenieur,
        Versuchsingenieur`,
      fields: 'validation',
      near: 'Quality engineer',
    },
    'Engineering technician': {
      titles: 'engineering technologist/assistant/aide, mechanical technologist',
      vague: 'technician, tech, technologist, Techniker, technicien, técnico',
      near: 'Electronics technician, Maintenance technician, Drafter',
    },
  },
  'Mechanical engineering': {
    'Mechanical engineer': {
      titles: `mechanical/product design engineer, mechanical designer,
        design/thermal/stress/piping/HVAC/CAE/CFD/FEA/tooling/R&D engineer, product development engineer,
        Maschinenbauingenieur, Konstrukteur, Entwicklungsingenieur, ingénieur mécanique, ingeniero mecánico`,
      fields: 'mechanical, mechanical engineering, Maschinenbau, génie mécanique',
      near: 'Manufacturing engineer, Automotive engineer, Aerospace engineer, Drafter, Project engineer',
    },
    'Aerospace engineer': {
      titles: 'aeronautical/propulsion/avionics/aircraft/flight/spacecraft/GNC engineer, aerodynamicist',
      fields: 'aerospace, aeronautics, Raumfahrt, aéronautique',
    },
    'Automotive engineer': {
      titles: 'vehicle/powertrain/chassis/calibration engineer',
      fields: 'automotive engineering, Fahrzeugtechnik',
    },
    'Marine engineer': { titles: 'naval architect/engineer', fields: 'marine engineering' },
    'Biomedical engineer': {
      titles: `bioengineer, clinical engineer, medical device engineer, biomedical technician,
        biomedical equipment technician`,
      fields: 'biomedical engineering, bioengineering, Medizintechnik',
      near: 'Mechanical engineer, Electronics engineer',
    },
    Drafter: {
      titles: `draftsman, draughtsman, draftsperson,
        CAD/AutoCAD/BIM/Revit/piping designer/technician/operator/modeler, CAD/BIM engineer,
        technischer Zeichner, Bauzeichner, dessinateur, projeteur, delineante`,
      fields: 'CAD, AutoCAD, BIM, drafting',
      near: 'Architect',
    },
  },
  'Electrical engineering': {
    'Electrical engineer': {
      titles: `electrical designer, electrical design/project engineer,
        power/substation/protection engineer, power systems engineer, Elektroingenieur, ingénieur électrique,
        ingeniero eléctrico`,
      fields: 'electrical, electrical engineering, Elektrotechnik, génie électrique',
      near: 'Electronics engineer, Controls engineer, Energy engineer',
    },
    'Electronics engineer': {
      titles: `electronics/analog/PCB/circuit design engineer, PCB designer, ingénieur électronique,
        ingeniero electrónico`,
      fields: 'electronics, Elektronik',
      near: 'Hardware engineer, Electronics technician',
    },
    'Hardware engineer': {
      titles: `ASIC/FPGA/RTL/VLSI/silicon/computer/DFT/optical engineer,
        hardware/ASIC/FPGA/physical/digital/IC design engineer, design verification engineer`,
      fields: 'hardware, ASIC, FPGA, VLSI, semiconductor, silicon, computer engineering',
    },
    'Controls engineer': {
      titles: `automation/instrumentation/instrument/PLC/SCADA engineer/programmer/technician,
        control systems engineer, automaticien, process control engineer, DCS/BMS engineer`,
      fields: 'instrumentation, PLC, Automatisierung, Automatisierungstechnik',
      vague: 'automation',
      near: 'Robotics engineer, Electronics engineer',
    },
    'Robotics engineer': {
      titles: 'mechatronics/autonomy engineer, roboticist',
      fields: 'robotics, mechatronics, Robotik, Mechatronik',
      near: 'Mechanical engineer, Embedded engineer',
    },
    'Electronics technician': {
      titles: `avionics/calibration/electromechanical technician, Elektroniker, Mechatroniker,
        Messtechniker`,
      near: 'Electrician, Field service technician',
    },
  },
  'Civil engineering': {
    'Civil engineer': {
      titles: `site/highway/transportation/traffic/drainage/municipal/roadway/rail engineer,
        civil designer/technician, civil design/project engineer, Bauingenieur, ingeniero civil,
        construction/resident/land/hydraulic engineer`,
      fields: 'civil, civil engineering, Tiefbau, Bauingenieurwesen',
      near: 'Structural engineer, Geotechnical engineer, Construction manager, Environmental engineer',
    },
    'Structural engineer': {
      titles: `bridge/structures engineer, structural designer, structural design engineer, Tragwerksplaner,
        Statiker`,
      fields: 'structural',
      near: 'Geotechnical engineer',
    },
    'Geotechnical engineer': {
      titles: 'mining/mine/tunnel engineer',
      fields: 'geotechnical, mining',
      near: 'Geologist',
    },
    'Land surveyor': {
      titles: 'surveyor, survey technician, Vermesser, géomètre, topógrafo',
      fields: 'surveying, geomatics',
      near: 'GIS analyst, Civil engineer',
    },
  },
  'Process and manufacturing engineering': {
    'Manufacturing engineer': {
      titles: `production/packaging/welding/plant/NPI engineer, Fertigungsingenieur, Produktionsingenieur,
        ingénieur production/méthodes, tool/assembly/molding engineer`,
      fields: 'manufacturing engineering',
      near: 'Industrial engineer, Process engineer, Quality engineer, Production manager',
    },
    'Industrial engineer': {
      titles: 'methods/lean engineer, Wirtschaftsingenieur, ingeniero industrial',
      fields: `industrial engineering, continuous/process improvement, lean, six sigma,
        operational excellence`,
      near: 'Process engineer',
    },
    'Process engineer': {
      titles: `process development engineer, Prozessingenieur, Verfahrensingenieur, ingénieur procédés,
        ingeniero de procesos`,
      fields: 'process engineering, Verfahrenstechnik',
      near: 'Chemical engineer',
    },
    'Chemical engineer': {
      titles: 'Chemieingenieur, ingénieur chimiste, ingeniero químico',
      fields: 'chemical engineering',
      near: 'Chemist, Petroleum engineer, Materials engineer',
    },
    'Materials engineer': {
      titles: `metallurgist, materials/polymer scientist,
        metallurgical/polymer/corrosion/composites/battery engineer`,
      fields: 'materials science/engineering, metallurgy',
    },
    'Petroleum engineer': {
      titles: 'drilling/reservoir/completions/pipeline/subsea engineer',
      fields: 'petroleum, oil and gas, drilling',
      near: 'Geologist',
    },
    'Reliability engineer': {
      titles: 'maintenance/equipment/facilities engineer',
      near: 'Maintenance manager',
    },
  },
  'Quality and safety': {
    'Quality specialist': {
      titles: `quality manager/director/coordinator/supervisor/analyst/auditor,
        quality assurance/control manager/specialist/supervisor, responsable qualité`,
      fields: 'quality assurance/management/systems, Qualitätsmanagement, Qualitätssicherung',
      vague: 'quality, Qualität, qualité, calidad',
      near: 'Quality engineer, Quality inspector',
    },
    'Quality engineer': {
      titles: `QC engineer, quality control engineer, Qualitätsingenieur, ingénieur qualité,
        ingeniero de calidad, supplier development engineer`,
      fields: 'supplier quality, quality engineering',
      near: 'Quality inspector',
    },
    'Quality inspector': {
      titles: `quality/QC/QA/NDT inspector/technician/checker/controller,
        quality control/assurance inspector/technician`,
      fields: 'quality control, QC',
      vague: 'inspector, inspection',
    },
    'Health and safety officer': {
      titles: `safety officer/engineer/manager/specialist/coordinator/advisor,
        industrial/occupational hygienist, fire safety/protection engineer,
        environmental health officer/specialist`,
      fields: 'safety, health and safety, EHS, HSE, QHSE, HSEQ, OHS, Arbeitssicherheit',
      near: 'Environmental scientist',
    },
  },
  Construction: {
    'Construction manager': {
      titles: `site manager/supervisor, superintendent, foreman, construction project manager,
        general contractor, Bauleiter, Polier, conducteur de travaux, chef de chantier, jefe de obra`,
      fields: 'construction, construction management',
      near: 'Cost estimator, Project manager',
    },
    'Cost estimator': {
      titles: 'estimator, quantity surveyor, cost/estimation engineer, Kalkulator, métreur',
      fields: 'estimating, quantity surveying, preconstruction',
      near: 'Project engineer',
    },
    'Building inspector': {
      titles: 'construction/home/code inspector, building surveyor, plans examiner',
      near: 'Construction manager',
    },
    'Construction worker': {
      titles: `labourer, laborer, general labour/labor, construction helper, scaffolder, flagger,
        Bauhelfer, Bauarbeiter, manœuvre, peón`,
      near: 'Carpenter, Bricklayer, Heavy equipment operator',
    },
    'Heavy equipment operator': {
      titles: `equipment/crane/excavator/loader/dozer operator, rigger, driller, Baggerfahrer, Kranführer,
        grutier`,
      near: 'Forklift operator, Truck driver',
    },
  },
  'Building trades': {
    Carpenter: {
      titles: `joiner, cabinetmaker, cabinet maker, framer, woodworker, Tischler, Schreiner, Zimmerer,
        menuisier, charpentier, carpintero`,
      fields: 'carpentry',
    },
    Electrician: {
      titles: `electrical technician/apprentice/fitter/installer/foreman, lineman, wireman, Elektriker,
        Elektroinstallateur, Elektromonteur, électricien, electricista`,
      near: 'Maintenance technician',
    },
    Plumber: {
      titles: `pipefitter, pipe/gas/sprinkler fitter, steamfitter, Klempner, Anlagenmechaniker, plombier,
        fontanero, plomero`,
      fields: 'plumbing',
      near: 'HVAC technician',
    },
    'HVAC technician': {
      titles: 'HVAC/refrigeration mechanic/installer, heating/gas engineer, frigoriste',
      fields: 'HVAC, refrigeration, air conditioning',
      near: 'Maintenance technician',
    },
    Painter: {
      titles: 'decorator, plasterer, drywaller, Maler, Lackierer, peintre, pintor',
      fields: 'drywall',
    },
    Bricklayer: {
      titles: `mason, stonemason, roofer, tiler, glazier, concrete finisher, Maurer, Dachdecker, maçon,
        couvreur, albañil`,
      fields: 'masonry, roofing',
    },
  },
  'Maintenance and repair': {
    'Maintenance technician': {
      titles: `maintenance mechanic/worker/assistant/electrician,
        mechanical/facilities/building/equipment technician, industrial mechanic, millwright, handyman,
        building/stationary engineer, Industriemechaniker, Hausmeister,
        elevator/lift/pool/utility technician, locksmith`,
      fields: 'maintenance, Instandhaltung, mantenimiento',
      near: 'Field service technician, Maintenance manager',
    },
    'Maintenance manager': {
      titles: 'maintenance supervisor/planner/director/superintendent/lead',
      near: 'Facilities manager',
    },
    'Field service technician': {
      titles: `field/service/installation/repair technician/engineer/tech,
        field service engineer/representative, installer, repairer, Servicetechniker, Monteur, installateur,
        instalador`,
      fields: 'field service',
    },
    'Vehicle mechanic': {
      titles: `mechanic, automotive/auto/diesel/vehicle/lube/tire/truck/body technician/tech,
        automotive service technician, Mechaniker, Kfz Mechatroniker, mécanicien, mecánico,
        motorcycle/fleet/brake/transmission mechanic, motorcycle/fleet/brake/collision technician,
        panel beater`,
      fields: 'auto body, Kfz',
      vague: 'automotive',
      near: 'Aircraft mechanic, Maintenance technician',
    },
    'Aircraft mechanic': {
      titles: `aircraft/aviation/A&P technician/mechanic,
        aircraft/aviation maintenance technician/engineer`,
    },
  },
  Production: {
    'Production worker': {
      titles: `production/manufacturing/factory/assembly/process/line operator/associate/worker/technician/operative,
        production team member, assembler, Produktionsmitarbeiter, Produktionshelfer,
        opérateur/agent de production, operario, ouvrier, pracownik produkcji, upholsterer, finisher,
        grinder, sorter, packager`,
      fields: 'assembly, manufacturing, Produktion, Fertigung',
      vague: 'production',
      near: 'Machine operator, Warehouse worker',
    },
    'Machine operator': {
      titles: `press/plant/packaging/extrusion/mill/boiler operator, Maschinenbediener, Maschinenführer,
        Anlagenführer, printing/molding/laser/saw/furnace/sewing operator, machine setter/attendant,
        pressman`,
      vague: 'operator, opérateur, operador',
      near: 'Machinist',
    },
    Machinist: {
      titles: `CNC/lathe operator/programmer/setter, toolmaker, tool/die/mold maker, Zerspanungsmechaniker,
        Werkzeugmechaniker, usineur, tornero`,
      fields: 'CNC, machining',
      near: 'Welder',
    },
    Welder: {
      titles: `fabricator, fitter, boilermaker, ironworker, sheet metal worker, Schweißer, Schlosser,
        Metallbauer, soudeur, chaudronnier, soldador`,
      fields: 'welding, fabrication',
    },
    'Production manager': {
      titles: `production/manufacturing/plant/factory manager/supervisor/director/lead/superintendent,
        Produktionsleiter, Werkleiter, responsable de production, jefe de producción`,
      near: 'Operations manager, Supply planner',
    },
  },
};
