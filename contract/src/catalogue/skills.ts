/**
 * Skills for every subject. A comma ends an entry, and other spellings follow the usual one after a bar.
 * Each is something that a posting asks for by name and that a student can say they have, so traits are left out.
 */
const VOCABULARY = {
  programming: `Python, Java, JavaScript|JS, TypeScript, C, C++, C#, Go|Golang, Rust, Ruby, PHP, Scala, Kotlin, Swift, R,
    MATLAB, Bash|shell scripting, PowerShell, Perl, Objective-C, Dart, Elixir, Haskell, Julia, Fortran, Solidity, VBA,
    HTML|HTML5, CSS|CSS3, Sass, Tailwind|Tailwind CSS|TailwindCSS, Bootstrap, jQuery, React|ReactJS|React.js, React Native,
    Redux, Angular|AngularJS, Vue|VueJS|Vue.js, Svelte, Node.js|NodeJS, Next.js|NextJS, Express.js, .NET|ASP.NET|dotnet,
    Django, Flask, FastAPI, Spring Boot, Ruby on Rails|Rails, Laravel, Flutter, SwiftUI, Android, iOS, GraphQL,
    REST APIs|REST API|RESTful, Microservices, Unity, Unreal Engine, CUDA, WordPress, Shopify,
    Data structures, Algorithms, Object-oriented programming|OOP|object-oriented design, Distributed systems,
    Playwright, Selenium, Cypress, Jest, JUnit, Unit testing, Test automation|automated testing`,
  infrastructure: `Git|GitHub|GitLab, Linux, Unix, Docker, Kubernetes|K8s, Terraform, Ansible, Jenkins, CI/CD,
    AWS|Amazon Web Services, Azure, Google Cloud|GCP, TCP/IP, DNS, Cisco, VMware, Active Directory, Windows Server,
    ServiceNow, Splunk, Grafana, Network security, Penetration testing, Cybersecurity|cyber security|information security,
    Cryptography, ITIL`,
  data: `SQL, PostgreSQL|Postgres, MySQL, SQL Server, NoSQL, MongoDB, Redis, Elasticsearch, Kafka, Spark|PySpark, Hadoop,
    Airflow, dbt, Snowflake, Databricks, BigQuery, Redshift, ETL, Data modelling|data modeling, pandas, NumPy,
    scikit-learn|sklearn, PyTorch, TensorFlow, Keras, OpenCV, Machine learning|ML, Deep learning, Computer vision,
    NLP|natural language processing, LLMs|LLM|large language models, Data analysis|data analytics,
    Data visualisation|data visualization, Statistics|statistical analysis|statistical modeling|statistical modelling,
    A/B testing, Tableau, Power BI|PowerBI, Looker, Qlik, Alteryx, SPSS, Stata, SAS, Jupyter`,
  engineering: `CAD, AutoCAD, SolidWorks, CATIA, Creo, Siemens NX, Autodesk Inventor, Fusion 360, Revit, Civil 3D,
    MicroStation, BIM, Bluebeam, Procore, Primavera, ANSYS, Abaqus, COMSOL, FEA|finite element analysis,
    CFD|computational fluid dynamics, GD&T, Simulink, LabVIEW, ROS, PLC|PLCs, SCADA, Verilog|SystemVerilog, VHDL, FPGA|FPGAs,
    PCB design|PCB layout, Altium, Circuit design, Embedded systems, RTOS, Arduino, Raspberry Pi, Signal processing,
    Control systems, Robotics, Thermodynamics, Structural analysis, HVAC, 3D printing, Six Sigma, Lean manufacturing,
    Root cause analysis, FMEA, ISO 9001, Quality control, Cost estimating|cost estimation`,
  trades: `CNC, Machining, Welding, Soldering, Carpentry, Plumbing, Hydraulics, Blueprint reading|read blueprints|reading blueprints,
    Forklift|forklifts, Driving licence|driving license|driver's license|driver's licence|drivers license|drivers licence|Führerschein,
    Food safety|food hygiene|food handler|HACCP, Health and safety|OSHA|WHMIS`,
  science: `PCR|qPCR|RT-PCR, HPLC, Mass spectrometry|LC-MS|GC-MS, Chromatography, Spectroscopy, NMR, Microscopy,
    Flow cytometry, Cell culture|tissue culture, Western blotting|western blot, ELISA, CRISPR, DNA extraction,
    Next-generation sequencing|NGS, Molecular biology, Microbiology, Immunohistochemistry, Aseptic technique|aseptic techniques,
    Pipetting, Animal handling, Bioinformatics, GMP|cGMP, GLP, LIMS, GraphPad Prism|GraphPad, LaTeX, Experimental design`,
  environment: `GIS, ArcGIS, QGIS, Remote sensing, Fieldwork|field work, Environmental assessment|environmental impact assessment,
    Life cycle assessment, Carbon accounting, ESG, Soil sampling, Water quality, Hydrology, Plant identification`,
  health: `Patient care, CPR, First aid, BLS|basic life support, ACLS, Phlebotomy|venipuncture, Vital signs, Wound care,
    Medication administration, Infection control, Medical terminology, Medical coding|ICD-10,
    Electronic health records|electronic medical records|EHR|EMR, HIPAA, ECG|EKG, Clinical research, Clinical trials,
    Good clinical practice, REDCap, Epidemiology, Biostatistics, Pharmacology`,
  society: `Case management, Counselling|counseling, Crisis intervention, Safeguarding, Motivational interviewing,
    CBT|cognitive behavioural therapy|cognitive behavioral therapy, Community engagement|community outreach,
    Qualitative research|qualitative methods|qualitative analysis, Quantitative research|quantitative methods|quantitative analysis,
    Survey design, Literature reviews|literature review, NVivo, Qualtrics, Econometrics, Policy analysis,
    Program evaluation|programme evaluation|monitoring and evaluation, Grant writing, Fundraising, Volunteer management`,
  education: `Teaching, Tutoring, Lesson planning, Classroom management, Curriculum design|curriculum development,
    Instructional design, Special education, Childcare|child care, TEFL|TESOL|CELTA, Moodle`,
  law: `Legal research, Legal writing|legal drafting, Contract drafting|drafting contracts, Litigation, Due diligence,
    Westlaw, LexisNexis, GDPR, Intellectual property, Regulatory compliance, AML|anti-money laundering, KYC, Employment law`,
  design: `Figma, Sketch, Adobe XD, Adobe Creative Suite|Adobe Creative Cloud|Adobe Suite, Photoshop, Illustrator, InDesign,
    Lightroom, After Effects, Premiere Pro|Adobe Premiere, Final Cut Pro|Final Cut, DaVinci Resolve, Blender, Maya, Cinema 4D,
    SketchUp, Rhino, Canva, Webflow, Graphic design, Typography, Illustration, Animation, Motion design|motion graphics,
    3D modelling|3D modeling, UX design|user experience design|UI/UX|UX/UI, UI design, User research|UX research,
    Usability testing, Prototyping, Wireframing|wireframes, Design systems`,
  arts: `Photography, Videography, Video editing, Audio editing|audio production, Pro Tools, Copywriting,
    Copy editing|copyediting, Proofreading, Technical writing, Creative writing, Report writing, Journalism, Translation,
    Archival research, Cataloguing|cataloging, Public speaking`,
  marketing: `SEO|search engine optimization|search engine optimisation, PPC|SEM|paid search, Google Ads|AdWords,
    Meta Ads|Facebook Ads, Google Analytics|GA4, Social media|social media marketing, Content marketing, Content creation,
    Email marketing, Digital marketing, Market research, Public relations|media relations, Brand strategy, Mailchimp, Marketo,
    Hootsuite, Event planning|event management|event coordination`,
  sales: `Salesforce, HubSpot, CRM, Zendesk, Customer service, Cold calling, Lead generation|prospecting, B2B sales,
    Account management, Negotiation, Cash handling, Point of sale|POS, Merchandising`,
  finance: `Accounting, Bookkeeping, Accounts payable, Accounts receivable, Payroll, Reconciliations|reconciliation, Auditing,
    Tax preparation, Budgeting, Forecasting, Financial analysis, Financial modelling|financial modeling, Financial reporting,
    Valuation|DCF, Risk management, Underwriting, GAAP, IFRS, QuickBooks, Xero, Sage, NetSuite, DATEV, Bloomberg`,
  business: `Excel, Word, PowerPoint, Outlook, Microsoft Office|MS Office|Office 365|Microsoft 365|Office Suite,
    Microsoft Access|MS Access, Microsoft Project|MS Project, Visio, SharePoint, Google Workspace|G Suite|Google Suite,
    Google Sheets, SAP, ERP, Microsoft Dynamics|Dynamics 365, Jira, Confluence, Asana, Trello, Notion, Airtable, Agile, Scrum,
    Project management, Product management, Business analysis, Change management, Stakeholder management,
    Process improvement, Data entry, Minute taking, Supply chain management, Inventory management|inventory control,
    Procurement, Recruiting|talent acquisition, HRIS, Workday, Employee relations`,
};

const ENTRIES = Object.values(VOCABULARY)
  .flatMap((group) => group.split(/,\s+/))
  .map((entry) => entry.split('|') as [string, ...string[]]);

/** Skills in their usual spelling. Listings are tagged with these. */
export const SKILLS: readonly string[] = ENTRIES.map(([name]) => name);

/** Other spellings that postings and profiles use, by the usual one. */
export const SKILL_VARIANTS: Readonly<Record<string, readonly string[]>> = Object.fromEntries(
  ENTRIES.map(([name, ...variants]) => [name, variants]),
);

const BY_SPELLING = new Map(
  ENTRIES.flatMap((spellings) =>
    spellings.map((spelling) => [spelling.toLowerCase(), spellings[0]] as const),
  ),
);

/** The usual spelling of a skill that somebody typed. */
export const skillNamed = (spelling: string): string | undefined =>
  BY_SPELLING.get(spelling.trim().toLowerCase());
