import type { RoleFamilies } from './entry';

export const data: RoleFamilies = {
  Analytics: {
    'Data analyst': {
      titles: `analytics/reporting/insights/product/MIS analyst, data specialist/consultant, Datenanalyst,
        analyste de données, analista de datos, web/digital analyst,
        MI/performance/informatics/analytical analyst, analytical consultant, data coordinator/officer`,
      fields: 'analytics, data analysis/analytics, Datenanalyse, data operations',
      vague: 'data, Daten, insights, reporting',
      near: 'Business intelligence analyst, Data scientist, Business analyst',
    },
    'Business intelligence analyst': {
      titles: `BI/Tableau/Qlik/QlikView/Cognos/Looker/report developer/analyst/engineer,
        business intelligence developer/engineer/architect`,
      fields: 'BI, business intelligence, data visualization',
      near: 'Data engineer',
    },
    'Data scientist': {
      titles: 'decision/applied scientist, científico de datos',
      fields: 'data science/mining, predictive modeling',
      near: 'Machine learning engineer, Statistician',
    },
    Statistician: {
      titles: 'biostatistician, statistical/SAS analyst/programmer, Statistiker, statisticien, estadístico',
      fields: 'statistics, biostatistics',
      near: 'Mathematician, Actuary, Data analyst',
    },
    'Data engineer': {
      titles: `analytics/ETL/Hadoop/Spark/Informatica/data engineer/developer,
        data warehouse/platform/infrastructure engineer/developer, ingeniero de datos, ingénieur data,
        Teradata/DataStage/SSIS/Snowflake/Databricks/Talend developer/engineer`,
      fields: 'data engineering/warehouse/warehousing, big data, ETL',
      near: 'Data architect, Database developer, Backend developer, Data scientist',
    },
  },
  'Artificial intelligence': {
    'Machine learning engineer': {
      titles: `ML/AI/MLOps/NLP/LLM/GenAI/perception/algorithm/prompt engineer/developer, MLE,
        deep learning engineer, computer vision engineer, artificial intelligence engineer,
        machine learning software/platform/infrastructure engineer`,
      fields: `machine/deep learning, ML, artificial intelligence, computer vision, NLP,
        künstliche Intelligenz, intelligence artificielle, inteligencia artificial`,
      vague: 'AI, KI',
      near: 'AI researcher, Software engineer',
    },
    'AI researcher': {
      titles: `AI/ML/NLP scientist/researcher, machine/deep learning scientist/researcher,
        AI research scientist/engineer`,
      fields: 'AI/ML research',
      near: 'Data scientist, Research scientist',
    },
    'Data annotator': {
      titles: 'annotator, AI trainer/tutor, data labeler, search evaluator, rater',
      fields: 'data annotation/labeling',
      near: 'Data entry clerk',
    },
  },
  Databases: {
    'Database administrator': {
      titles: 'DBA, database admin/manager/analyst/specialist, Datenbankadministrator',
      fields: 'database, Datenbank, base de données/datos',
      near: 'Database developer',
    },
    'Database developer': {
      titles: 'database/SQL/Oracle developer/engineer/programmer, SQL Server developer',
    },
    'Data architect': {
      titles: `database architect, data modeler/steward/manager, data warehouse architect,
        chief data officer`,
      fields: 'data governance/management/quality, master data',
      near: 'Database administrator',
    },
  },
};
