import type { ImportField } from '@student-career/contract/catalogue/imports';

/**
 * The names that each field goes by, in lower case without spaces, best first: where several columns match,
 * a row's value comes from the first that is filled. Words such as "job" before a name and "name" after it
 * need no entry (see `match.ts`).
 */
export const FIELD_NAMES: Record<Exclude<ImportField, 'ignore'>, string> = {
  title:
    'title businesstitle position role vacancy job openingname opportunity course program programme scholarship text name titel titre poste stelle',
  organisation:
    'organisation organization company employer hiringorganization hiringcompany subcompany org university institution academy school college sponsor provider agency funder author firma unternehmen entreprise',
  kind: 'kind listingkind opportunitytype',
  description:
    'descriptionhtml description content contenthtml contentencoded roledescription fulldescription body descriptionplain details about summary overview beschreibung',
  section:
    'section responsibilities duties majorduties jobadsectionscompanydescriptiontext listscontent descriptionsjobdescription benefits inclusion additionalinformation otherinformation howtoapply requireddocuments additional',
  sectionTitle: 'sectiontitle liststext jobdescriptionsjobdescriptionname',
  requirements:
    'requirements entryrequirements admissionrequirements qualifications qualificationsummary matchedobjectdescriptoruserareadetailseducation minimumqualifications basicqualifications minimumqualrequirements preferredqualifications preferredskills mainrequirements nicetohave criteria eligibility eligibilitycriteria',
  location:
    'alllocations locations location locationlocation worklocation place where office campus geo ort standort lieu',
  otherLocations:
    'otherlocations secondarylocationslocation additionallocations additionalofficesoffice applicantlocationrequirements candidaterequiredlocation locationrestrictions',
  city: 'city locationcity locationscity locationslocationcity atslocationcity addresslocality locationaddresslocality town stadt ville',
  region:
    'state statecode province stateprovince locationstate atslocationstate locationregion addressregion locationaddressregion region',
  country:
    'countrycode alphatwocode country countryterritory locationcountry locationscountry locationscountrycode locationslocationcountry atslocationcountry addresscountry locationaddresscountry land pays offices',
  workMode:
    'workmode workplacetype workplace locationtype remotetype remotestatus workarrangement workfromhometype',
  remote: 'remote isremote locationremote telecommuting remoteindicator',
  hybrid: 'hybrid ishybrid locationhybrid',
  employmentType:
    'employmenttype employmenttypecode typeofemployment employmentstatus timetype commitment type types contracttype worktype employment schedule',
  level:
    'level degreelevel studylevel degree degreetype qualification modality seniority senioritylevel experiencelevel entrylevel',
  minYears:
    'minyears yearsofexperience minexperience monthsofexperience experiencerequirementsmonthsofexperience',
  visa: 'visa visasponsorship sponsorship',
  subject: 'subject field fieldofstudy discipline',
  pay: 'pay salary compensation wage payrate rate stipend remuneration salaryvalue gehalt salaire',
  payMin:
    'paymin minpay salarymin minsalary minimumsalary salaryfrom salarylow payfrom minamount mincompensation compensationmin salaryminvalue compensationminvalue remunerationminimum payinputrangesmincents',
  payMax:
    'paymax maxpay salarymax maxsalary maximumsalary salaryto salaryhigh payto maxamount maxcompensation compensationmax salarymaxvalue compensationmaxvalue remunerationmaximum payinputrangesmaxcents',
  payShown: 'payshown showpay showsalary displaysalary shoulddisplaycompensationonjobpostings',
  payType: 'paytype compensationcompensationtype',
  currency:
    'currency currencycode paycurrency salarycurrency compensationcurrency compensationcurrencycode payinputrangescurrencytype',
  period:
    'period payperiod salaryperiod interval payinterval salaryinterval compensationinterval salaryfrequency payfrequency compensationtimeframe salarytype salaryunit salaryunitcode remunerationdescription payinputrangestitle',
  tuition: 'tuition tuitionfees tuitionfee fees fee cost costs datecosts',
  award: 'award awardamount amount value funding',
  deadline:
    'deadline applicationdeadline submissiondeadline closingdate closes closedate closeat deadlineat applicationclosedate applyby validthrough expires expiresat expirydate expirationdate postuntil duedate dateregistrationdeadline bewerbungsfrist',
  timeZone: 'timezone',
  posted:
    'jobpostinginfostartdate posted dateposted posteddate postedat postedon postingdate firstpublished published publishedat publishedon datepublished publicationdate publicationstartdate matchedobjectdescriptorpositionstartdate pubdate releaseddate createdat created date updatedat updated',
  starts: 'starts startson startdate start intakes intake beginning datestart terms term',
  duration: 'duration length durationmonths durationyears',
  languages: 'languages teachinglanguage languageofinstruction language',
  studyMode: 'studymode studymodes modeofstudy mode attendance delivery isitfulltime administration',
  online: 'online isonline iscompleteonlinepossible',
  modules: 'modules curriculum',
  basis: 'basis',
  minGpa: 'mingpa minimumgpa gpa',
  nationalities:
    'nationalities nationality eligiblenationalities eligiblecountries supportedcountry supportedcountries citizenship countries',
  url: 'urldirect applyurl applicationurl applylink applicationlink applyuri url uri absoluteurl hostedurl careersurl externalurl link redirecturl externalpath website webpages',
  website:
    'organisationwebsite organizationwebsite companywebsite employerwebsite companyurldirect hiringorganizationsameas hiringorganizationurl homepage domain domains',
  orgAbout:
    'organisationdescription organizationdescription companydescription employerdescription aboutcompany aboutthecompany companyprofile agencymarketingstatement hiringorganizationdescription',
  orgSize:
    'organisationsize organizationsize companysize employersize companynumemployees numberofemployees employees hiringorganizationnumberofemployees',
  baseUrl: 'baseurl',
  reference:
    'reference referencenumber id ref identifier guid matchedobjectid refnumber refno requisitionid reqid shortcode slug',
  active: 'active isactive open isopen islisted isvisible status',
  ranking: 'ranking rank worldrank worldranking globalrank',
  livingCost: 'livingcost livingcosts costofliving livingexpenses',
  rent: 'rent',
  insurance: 'insurance healthinsurance',
};
