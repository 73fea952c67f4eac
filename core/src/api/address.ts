import { z } from 'zod';
import { typedText } from './values';

/** An address as an order keeps it. Older orders were not held to their country's rules. */
export const storedAddressSchema = z.strictObject({
  name: typedText(80, 'Enter the name for the parcel'),
  line1: typedText(100, 'Enter the street address'),
  line2: typedText(100).default(''),
  city: typedText(60, 'Enter the city or town'),
  /** State or province. Not every country has one. */
  region: typedText(60).default(''),
  postalCode: typedText(16, 'Enter the ZIP or postal code'),
  country: typedText(60, 'Enter the country'),
});
export type Address = z.infer<typeof storedAddressSchema>;

/** So that "N.Y.", "ny" and "NY" are the same, as are "Québec" and "Quebec". */
const lettersOf = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');

const namesIn = (list: string): Set<string> => new Set(list.split(/[,:]/).map(lettersOf));

const US_STATES = `AL: Alabama, AK: Alaska, AZ: Arizona, AR: Arkansas, CA: California, CO: Colorado, CT: Connecticut,
  DE: Delaware, FL: Florida, GA: Georgia, HI: Hawaii, ID: Idaho, IL: Illinois, IN: Indiana, IA: Iowa, KS: Kansas,
  KY: Kentucky, LA: Louisiana, ME: Maine, MD: Maryland, MA: Massachusetts, MI: Michigan, MN: Minnesota,
  MS: Mississippi, MO: Missouri, MT: Montana, NE: Nebraska, NV: Nevada, NH: New Hampshire, NJ: New Jersey,
  NM: New Mexico, NY: New York, NC: North Carolina, ND: North Dakota, OH: Ohio, OK: Oklahoma, OR: Oregon,
  PA: Pennsylvania, RI: Rhode Island, SC: South Carolina, SD: South Dakota, TN: Tennessee, TX: Texas, UT: Utah,
  VT: Vermont, VA: Virginia, WA: Washington, WV: West Virginia, WI: Wisconsin, WY: Wyoming,
  DC: District of Columbia: Washington DC, AS: American Samoa, GU: Guam, MP: Northern Mariana Islands,
  PR: Puerto Rico, VI: Virgin Islands: US Virgin Islands, FM, MH, PW, AA, AE, AP`;

const CANADIAN_PROVINCES = `AB: Alberta, BC: British Columbia, MB: Manitoba, NB: New Brunswick,
  NL: Newfoundland and Labrador: Newfoundland, NS: Nova Scotia, NT: Northwest Territories, NU: Nunavut, ON: Ontario,
  PE: PEI: Prince Edward Island, QC: Quebec, SK: Saskatchewan, YT: Yukon`;

/** An address in any other country is taken as typed. */
const COUNTRY_RULES = [
  {
    names: namesIn('United States, United States of America, The United States, USA, US, America'),
    regions: namesIn(US_STATES),
    badRegion: 'Enter the state, such as KY',
    postalCode: /^\d{5}(\s*[-–]?\s*\d{4})?$/,
    badPostalCode: 'Enter a 5-digit ZIP code',
  },
  {
    names: namesIn('Canada'),
    regions: namesIn(CANADIAN_PROVINCES),
    badRegion: 'Enter the province, such as ON',
    postalCode: /^[a-z]\d[a-z][\s-]*\d[a-z]\d$/i,
    badPostalCode: 'Enter a postal code, such as K1A 0B1',
  },
];

/** The address of a new order. */
export const addressSchema = storedAddressSchema.superRefine(({ country, region, postalCode }, context) => {
  const rules = COUNTRY_RULES.find(({ names }) => names.has(lettersOf(country)));
  if (rules && !rules.regions.has(lettersOf(region))) {
    context.addIssue({ code: 'custom', path: ['region'], message: rules.badRegion });
  }
  if (rules && !rules.postalCode.test(postalCode)) {
    context.addIssue({ code: 'custom', path: ['postalCode'], message: rules.badPostalCode });
  }
});
