import { addressSchema } from '../src/api';

test.each([
  ['United States', '', '4', ['region', 'postalCode']],
  ['U.S.A.', 'Kentuky', '42001', ['region']],
  ['us', 'KY', '420011', ['postalCode']],
  ['United States', ' n.y. ', '10001-1234', []],
  ['USA', 'New Mexico', '87501 1234', []],
  ['United States of America', 'AE', '09012', []],
  ['Canada', 'KY', '42001', ['region', 'postalCode']],
  ['Canada', 'Québec', 'h2x 1y4', []],
  ['Netherlands', '', '1012 AB', []],
])('an address in %s, "%s" %s is at fault in %j', (country, region, postalCode, fields) => {
  const { error } = addressSchema.safeParse({ name: 'A', line1: '1 Main St', city: 'B', region, postalCode, country });
  expect(error?.issues.map(issue => issue.path[0]) ?? []).toEqual(fields);
});
