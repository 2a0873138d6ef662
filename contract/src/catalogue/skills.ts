/** Skills in their usual spelling. Listings are tagged with these. */
export const SKILLS: readonly string[] = [
  // Programming
  ...['Python', 'Java', 'JavaScript', 'TypeScript', 'C', 'C++', 'C#', 'Go', 'Rust', 'Ruby', 'PHP', 'Scala'],
  ...['Kotlin', 'Swift', 'R', 'MATLAB', 'Bash', 'PowerShell', 'HTML', 'CSS', 'Verilog', 'VHDL'],
  ...['React', 'React Native', 'Angular', 'Vue', 'Node.js', 'Next.js', '.NET', 'Django', 'Spring Boot'],
  ...['Flutter', 'GraphQL', 'Unity', 'Unreal Engine', 'Playwright', 'Selenium'],
  // Infrastructure
  ...['Git', 'Linux', 'Docker', 'Kubernetes', 'Terraform', 'AWS', 'Azure', 'Google Cloud', 'TCP/IP'],
  // Data
  ...['SQL', 'PostgreSQL', 'MySQL', 'MongoDB', 'Redis', 'Kafka', 'Spark', 'Airflow', 'dbt', 'Snowflake'],
  ...['Databricks', 'BigQuery', 'pandas', 'NumPy', 'scikit-learn', 'PyTorch', 'TensorFlow', 'OpenCV'],
  ...['Machine learning', 'Tableau', 'Power BI', 'Looker', 'SPSS', 'Stata', 'SAS', 'ArcGIS', 'QGIS'],
  // Engineering and the laboratory
  ...['CAD', 'AutoCAD', 'SolidWorks', 'Revit', 'Simulink', 'LabVIEW', 'ROS', 'PCR', 'HPLC'],
  // Design
  ...['Figma', 'Photoshop', 'Illustrator', 'InDesign', 'After Effects', 'Premiere Pro', 'Blender', 'Canva'],
  // Business
  ...['Excel', 'PowerPoint', 'Salesforce', 'HubSpot', 'SAP', 'NetSuite', 'QuickBooks', 'Jira'],
  ...['Google Analytics', 'SEO', 'Financial modelling'],
];

/** Other spellings that postings and profiles use, by the usual one. */
export const SKILL_VARIANTS: Readonly<Record<string, readonly string[]>> = {
  '.NET': ['ASP.NET', 'dotnet'],
  'Financial modelling': ['Financial modeling'],
  Go: ['Golang'],
  'Google Cloud': ['GCP'],
  HTML: ['HTML5'],
  Kubernetes: ['K8s'],
  'Next.js': ['NextJS'],
  'Node.js': ['NodeJS'],
  PostgreSQL: ['Postgres'],
  'Power BI': ['PowerBI'],
  React: ['ReactJS', 'React.js'],
  Spark: ['PySpark'],
  Vue: ['VueJS', 'Vue.js'],
};
