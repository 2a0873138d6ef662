import type { RoleFamilies } from './entry';

export const finance: RoleFamilies = {
  Accounting: {
    Accountant: {
      titles: `CPA, accounting analyst/associate, Buchhalter, Bilanzbuchhalter, Finanzbuchhalter, comptable,
        contador, contable, księgowy, księgowa, accounts officer, reconciliation analyst/specialist`,
      fields: `accounting, accountancy, general ledger, financial reporting, Buchhaltung, Rechnungswesen,
        comptabilité, contabilidad`,
      near: `Bookkeeper, Financial controller, Auditor, Tax adviser, Financial analyst,
        Accounts payable specialist, Accounts receivable specialist`,
    },
    Bookkeeper: {
      titles: `accounting/accounts/finance clerk/assistant/technician/administrator, book keeper,
        aide/assistant comptable, auxiliar contable`,
      fields: 'bookkeeping',
      near: 'Accounts payable specialist, Accounts receivable specialist, Payroll specialist',
    },
    'Accounts payable specialist': {
      titles: 'AP clerk/specialist/analyst',
      fields: 'accounts payable, payables, purchase ledger, Kreditoren',
      near: 'Accounts receivable specialist',
    },
    'Accounts receivable specialist': {
      titles: 'AR clerk/specialist/analyst, credit controller',
      fields: 'accounts receivable, receivables, billing, invoicing, Debitoren, facturation',
      near: 'Collections agent',
    },
    'Payroll specialist': {
      titles: 'payroll accountant, Lohnbuchhalter, Gehaltsbuchhalter',
      fields: 'payroll, Lohnbuchhaltung, Entgeltabrechnung, paie, nóminas',
      near: 'Compensation analyst',
    },
    'Financial controller': {
      titles: `controller, comptroller, accounting manager/director/supervisor,
        director/head of accounting, chief accountant, contrôleur de gestion`,
      fields: 'Controlling, controllership, contrôle de gestion',
      near: 'Finance manager',
    },
    Auditor: {
      titles: 'Wirtschaftsprüfer, Revisor, Prüfungsassistent, auditeur',
      fields: 'audit, auditing, SOX, internal controls, Wirtschaftsprüfung',
      vague: 'assurance',
      near: 'Compliance officer, Risk analyst',
    },
    'Tax adviser': {
      titles: `tax accountant/preparer, Steuerberater, Steuerfachangestellte, Steuerfachangestellter,
        Steuerfachwirt, fiscaliste, asesor fiscal`,
      fields: 'tax, taxation, VAT, transfer pricing, Steuer, Steuern',
      near: 'Auditor',
    },
  },
  'Corporate finance': {
    'Financial analyst': {
      titles: `finance/budget/cost/commercial/revenue analyst, finance business partner, Finanzanalyst,
        analyste financier, analista financiero, finance officer/associate/executive,
        budget manager/officer/specialist, financial specialist/modeler`,
      fields: 'finance, FP&A, financial analysis, financial planning and analysis, Finanzen, finanzas',
      vague: 'financial, budget',
      near: 'Finance manager, Investment analyst, Treasury analyst, Pricing analyst, Financial controller',
    },
    'Finance manager': {
      titles: `CFO, chief financial officer, finance/financial director/manager,
        director/head/VP of finance, kaufmännischer Leiter, directeur financier, director financiero`,
    },
    'Treasury analyst': {
      titles: 'treasurer, cash manager',
      fields: 'treasury, liquidity, cash management, trésorerie, tesorería',
    },
    'Pricing analyst': { titles: 'revenue manager', fields: 'pricing, deal desk, revenue management' },
  },
  Investment: {
    'Investment analyst': {
      titles: `equity/portfolio/fund analyst, equity/investment research analyst/associate, investor,
        research analyst equities, acquisitions analyst/associate`,
      fields: 'investment, equity research, private equity, venture capital, investor relations',
      near: 'Investment banker, Portfolio manager',
    },
    'Investment banker': {
      titles: 'investment banking analyst/associate',
      fields: `investment banking, M&A, mergers and acquisitions, capital markets,
        corporate finance/development, valuation, transaction services`,
      near: 'Financial analyst',
    },
    'Portfolio manager': {
      titles: 'fund/asset/investment manager, chief investment officer',
      fields: 'asset/portfolio/investment management, hedge fund',
      near: 'Financial adviser, Trader',
    },
    Trader: {
      titles: 'stockbroker, stock broker, Händler',
      fields: `trading, sales and trading, derivatives, fixed income, equities, securities, commodities,
        global markets`,
      vague: 'broker',
      near: 'Quantitative analyst, Investment analyst',
    },
    'Quantitative analyst': {
      titles: 'quant, quantitative/quant researcher/developer/trader/strategist',
      fields: 'quantitative, quantitative research',
      near: 'Data scientist, Risk analyst',
    },
  },
  Banking: {
    Banker: {
      titles: `relationship manager/officer, bank/branch manager, Bankkaufmann, conseiller bancaire,
        banquier`,
      fields: 'banking, bank',
      near: 'Bank teller, Loan officer, Financial adviser',
    },
    'Bank teller': {
      titles: 'teller, member/financial service representative, bank clerk/cashier, guichetier',
      near: 'Cashier, Customer service representative',
    },
    'Loan officer': {
      titles: 'mortgage broker/advisor/banker/underwriter, loan processor/originator',
      fields: 'loan, mortgage, lending, escrow',
      near: 'Credit analyst',
    },
    'Financial adviser': {
      titles: `financial/wealth/investment/retirement advisor/adviser/planner/consultant, wealth manager,
        private banker, paraplanner, financial representative, Finanzberater, Vermögensberater,
        conseiller financier, asesor financiero`,
      fields: 'wealth, financial planning, pensions',
      near: 'Insurance agent',
    },
    'Collections agent': {
      titles: 'collector',
      fields: 'collections, debt recovery, Inkasso, recouvrement, cobranza',
    },
  },
  'Risk and insurance': {
    'Risk analyst': {
      fields: 'risk, risk management, Risiko, risques, riesgos',
      near: 'Credit analyst, Fraud analyst, Compliance officer',
    },
    'Credit analyst': {
      titles: 'credit risk analyst/manager',
      fields: 'credit, Kredit',
      near: 'Underwriter, Financial analyst',
    },
    'Fraud analyst': {
      titles: 'fraud/AML investigator, chargeback/disputes analyst/specialist',
      fields: 'fraud, AML, KYC, money laundering, financial crime, sanctions',
      near: 'Compliance officer',
    },
    Actuary: { titles: 'Aktuar, actuaire, actuario', fields: 'actuarial', near: 'Underwriter, Risk analyst' },
  },
  Insurance: {
    'Insurance agent': {
      titles: `insurance broker/producer/advisor, insurance sales agent/representative,
        Versicherungskaufmann, courtier`,
      fields: 'insurance, Versicherung, seguros',
      near: 'Underwriter, Claims adjuster, Sales representative',
    },
    Underwriter: { titles: 'souscripteur', fields: 'underwriting, reinsurance' },
    'Claims adjuster': {
      titles: 'adjuster',
      fields: 'claims, sinistres, siniestros',
      near: 'Underwriter',
    },
  },
};
