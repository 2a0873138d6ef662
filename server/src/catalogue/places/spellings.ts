import { nameKey } from '../import/text';

const pairs = (list: string): Map<string, string> =>
  new Map(list.split(/,\s*/).map((pair) => pair.split('=') as [string, string]));

/** Short forms that postings use, which are shown spelled out. */
const SHORT_FORMS = pairs(`sf=San Francisco, sfo=San Francisco, sf bay=San Francisco, bay=San Francisco,
  san francisco bay=San Francisco, nyc=New York, ny=New York, new york city=New York, la=Los Angeles,
  sea=Seattle, chi=Chicago, atl=Atlanta, dc=Washington, washington dc=Washington, dub=Dublin, cdmx=Mexico City,
  bangalore=Bengaluru`);

/** GeoNames has one name for each town, English for some and local for others. */
const OTHER_NAMES = pairs(`new york=new york city, munchen=munich, cologne=koln, nuremberg=nurnberg,
  hanover=hannover, frankfurt=frankfurt am main, freiburg im breisgau=freiburg, wien=vienna, geneva=geneve,
  warszawa=warsaw, cracow=krakow, praha=prague, moskva=moscow, kiev=kyiv, roma=rome, milano=milan,
  torino=turin, napoli=naples, padua=padova, firenze=florence, venezia=venice, genova=genoa,
  lucerne=luzern, lisboa=lisbon, seville=sevilla, bruxelles=brussels, antwerp=antwerpen, ghent=gent,
  den haag=the hague, kobenhavn=copenhagen, gothenburg=goteborg, gurugram=gurgaon, tel aviv yafo=tel aviv,
  quebec city=quebec, st petersburg=saint petersburg, saint louis=st louis, 東京=tokyo, 서울=seoul`);

/** One spelling for a town that has an English and a local name. Takes and gives a `nameKey`. */
export const usualSpelling = (key: string): string => OTHER_NAMES.get(key) ?? key;

export const spelledOut = (name: string): string => SHORT_FORMS.get(nameKey(name)) ?? name;
