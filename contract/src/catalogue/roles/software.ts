import type { RoleFamilies } from './entry';

export const software: RoleFamilies = {
  'Software development': {
    'Software engineer': {
      titles: `software developer/programmer/dev, software development/design engineer, SWE, SDE,
        application/applications developer/programmer, programmer analyst, analyst programmer,
        computer programmer/scientist, founding/product engineer, member of technical staff,
        Softwareentwickler, Software Entwickler, Anwendungsentwickler, Informatiker,
        ingénieur/développeur logiciel, ingeniero/desarrollador de software`,
      fields: `software, software engineering/development, computer science, application development,
        Softwareentwicklung, Anwendungsentwicklung, Informatik`,
      vague: `developer, programmer, coder, dev, Entwickler, Programmierer, développeur, programmeur,
        desarrollador, programador, programista`,
      near: `Backend developer, Full-stack developer, Java developer, .NET developer, Software architect,
        Engineering manager, Embedded engineer`,
    },
    'Backend developer': {
      titles: `backend/API/Python/Ruby/Golang/Go/Node/Node.js/NodeJS/Django/Scala/Rust/Elixir/Perl developer/engineer/programmer,
        back end developer/engineer, Rails/server developer`,
      fields: 'backend, back end',
      near: 'Full-stack developer, Java developer',
    },
    'Java developer': {
      titles: 'Java/J2EE/JEE/Spring developer/engineer/programmer/architect',
      fields: 'Java, J2EE',
      near: 'Full-stack developer',
    },
    '.NET developer': {
      titles: '.NET/C#/dotnet developer/engineer/programmer',
      fields: '.NET, C#',
      near: 'Full-stack developer, Backend developer',
    },
    'Full-stack developer': {
      titles: 'fullstack/MERN developer/engineer, full/MEAN/MERN stack developer/engineer',
      fields: 'fullstack, full stack',
      near: 'Frontend developer, Web developer',
    },
    'Frontend developer': {
      titles: `frontend/UI/JavaScript/JS/TypeScript/React/ReactJS/React.js/Angular/AngularJS/Vue/HTML developer/engineer,
        front end developer/engineer, user interface developer/engineer, user experience engineer,
        UX engineer`,
      fields: 'frontend, front end',
      near: 'Web developer, UX designer',
    },
    'Web developer': {
      titles: `web/website/PHP/WordPress/Drupal/Laravel/Magento/Shopify developer/engineer/programmer,
        web application developer, webmaster, Webentwickler,
        développeur/intégrateur/desarrollador/programador web`,
      fields: 'web development, PHP',
      near: 'Web designer',
    },
    'Mobile developer': {
      titles: `mobile/iOS/Android/app/Flutter/Swift/Kotlin/iPhone developer/engineer,
        React Native developer/engineer, mobile/iOS/Android application/applications developer/engineer,
        développeur mobile`,
      fields: 'iOS, Android, mobile development',
      near: 'Frontend developer, Software engineer',
    },
    'Game developer': {
      titles: `game/games/gameplay/Unity/Unreal/graphics/engine/VR developer/programmer,
        gameplay/graphics/game engineer`,
      fields: 'game development',
      near: 'Game designer',
    },
    'Blockchain developer': {
      titles: 'blockchain/Solidity/Web3 developer/engineer, smart contract developer/engineer',
      near: 'Backend developer',
    },
    'Embedded engineer': {
      titles: `embedded/firmware/kernel/C/C++/BSP developer/engineer/programmer,
        embedded software/systems engineer/developer, device driver developer/engineer, systems programmer`,
      fields: 'embedded, firmware, embarqué',
      near: 'Electronics engineer, Hardware engineer',
    },
  },
  'Software leadership': {
    'Engineering manager': {
      titles: `software/application development/engineering manager/director, software manager,
        engineering director/lead, director/head/VP of engineering, tech/technical/development lead,
        technical team lead/leader, technical manager, Entwicklungsleiter`,
      near: 'Chief technology officer, Software architect',
    },
    'Software architect': {
      titles: `application/applications/technical/systems/solution/enterprise/IT/integration/platform architect,
        Softwarearchitekt, architecte logiciel, arquitecto de software`,
      fields: 'enterprise architecture',
      near: 'Cloud engineer, Sales engineer',
    },
    'Chief technology officer': {
      titles: `CTO, CIO, chief technical/information/digital officer, technology/technical director,
        director/head/VP of technology, directeur technique`,
      near: 'IT manager',
    },
  },
  'Software testing': {
    'QA engineer': {
      titles: `QA/software/manual/game/application tester, tester,
        QA/test/testing analyst/lead/manager/consultant/specialist,
        quality assurance engineer/analyst/tester, software test/quality/QA engineer, SQA, Softwaretester,
        testeur`,
      fields: 'QA, software testing/quality',
      vague: 'testing, test',
      near: 'Test automation engineer, Test engineer, Quality specialist',
    },
    'Test automation engineer': {
      titles: `SDET, engineer/developer in test, automation tester, QA automation engineer,
        automation test/QA engineer`,
      fields: 'test/QA automation, Selenium',
      near: 'Software engineer',
    },
  },
  Infrastructure: {
    'DevOps engineer': {
      titles: `DevSecOps/build/release/deployment/Kubernetes/configuration engineer,
        release/configuration manager`,
      fields: 'DevOps, DevSecOps, dev ops',
      near: 'Site reliability engineer, Cloud engineer, Systems administrator',
    },
    'Site reliability engineer': {
      titles: 'SRE, platform/infrastructure/observability engineer',
      fields: 'site reliability',
      near: 'Cloud engineer, Backend developer',
    },
    'Cloud engineer': {
      titles: `cloud/AWS/Azure/GCP engineer/architect/administrator/consultant/developer,
        infrastructure architect, cloud solutions/infrastructure architect/engineer`,
      vague: 'cloud, AWS, Azure',
    },
    'Systems administrator': {
      titles: `sysadmin,
        systems/IT/Linux/Unix/Windows/server/VMware/storage/Citrix/Exchange/middleware/backup administrator/admin,
        IT/Linux/Unix/Windows/server/VMware/storage/virtualization engineer, IT systems engineer,
        Systemadministrator, Fachinformatiker, administrateur système, administrador de sistemas`,
      fields: 'system administration, Systemintegration, Linux, Active Directory',
      near: 'Network engineer, IT support specialist, Database administrator',
    },
    'Network engineer': {
      titles: `network administrator/admin/architect/technician/analyst/specialist/manager/consultant,
        network support/operations/systems engineer, NOC engineer/technician/analyst, Netzwerkadministrator,
        ingénieur/administrateur réseau, ingeniero/administrador de redes`,
      fields: 'networking, network engineering/operations, NOC, Cisco, Netzwerk',
      vague: 'network',
      near: 'Telecom engineer, Security engineer',
    },
    'Telecom engineer': {
      titles: `telecom/telecommunications/RF/wireless/VoIP/voice/radio/RAN/transmission/fiber engineer/technician,
        cable technician/installer`,
      fields: 'telecom, telecommunications, LTE, 5G, telecomunicaciones',
      near: 'Electronics engineer',
    },
  },
  'IT services': {
    'IT support specialist': {
      titles: `IT/desktop/PC/computer technician/support, help/service desk, helpdesk,
        IT/desktop support engineer/technician/analyst, IT specialist/assistant/officer,
        data center technician, computer operator, technicien informatique, técnico informático`,
      fields: 'IT, ICT, information technology, informatique',
      near: 'Technical support engineer',
    },
    'Technical support engineer': {
      titles: `technical/tech/application/product/production/software/systems support,
        support engineer/analyst/technician, customer support engineer, support technique, soporte técnico`,
      near: 'Customer service representative',
    },
    'IT manager': {
      titles: `IT/ICT/MIS director/head/lead/supervisor, director/head of IT,
        information technology/systems manager/director, director of information technology,
        IT service/operations/infrastructure manager, infrastructure/incident/technology manager,
        service delivery manager, IT Leiter, responsable informatique`,
      fields: 'ITIL, ITSM',
      near: 'Systems administrator, IT project manager',
    },
    'Systems analyst': {
      titles: `IT/application/applications/technical/technology/functional analyst,
        business systems analyst, IT/technical/technology consultant, IT Berater, analista de sistemas`,
      fields: 'information systems, Wirtschaftsinformatik',
      near: 'Business analyst, ERP consultant',
    },
    'ERP consultant': {
      titles: `SAP/ERP/Oracle/Workday/NetSuite/Dynamics/PeopleSoft/functional consultant,
        SAP/ABAP/ERP developer`,
      fields: 'SAP, ERP, ABAP, NetSuite, PeopleSoft',
      near: 'CRM developer, Implementation consultant',
    },
    'CRM developer': {
      titles:
        'Salesforce/CRM/ServiceNow/SharePoint/RPA developer/administrator/consultant/architect/engineer',
      fields: 'Salesforce, ServiceNow, SharePoint',
    },
  },
  Cybersecurity: {
    'Security analyst': {
      titles: `SOC/cyber/cybersecurity/threat analyst, security consultant, incident responder,
        information/IT/cyber security officer/specialist`,
      fields: `cybersecurity, cyber, infosec, information/IT/cyber/computer security,
        information assurance, incident response, threat intelligence, digital forensics, IT Sicherheit,
        Informationssicherheit, cybersécurité, ciberseguridad`,
      near: 'Security engineer, Penetration tester, Information security manager',
    },
    'Security engineer': {
      titles: 'security/cybersecurity/IAM/privacy engineer/architect, AppSec',
      fields: 'application/network/cloud/product security, security engineering, identity and access',
      near: 'Penetration tester',
    },
    'Penetration tester': {
      titles: 'pentester, pen tester, ethical hacker, security/vulnerability researcher',
      fields: 'red team, offensive security, penetration testing',
    },
    'Information security manager': {
      titles: 'CISO, chief information security officer, IT/cyber security manager',
      fields: 'GRC, security governance',
      near: 'Auditor',
    },
  },
};
