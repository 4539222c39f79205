import { instantSchema } from '../src';

test.each(['2028-02-29T10:00:00.000+05:30', '2027-01-07T14:57:00Z'])('%s is accepted', (text) => {
  expect(instantSchema.safeParse(text).success).toBe(true);
});

test.each([
  '2027-02-29T10:00:00.000Z',
  '2027-04-31T10:00:00.000Z',
  '2027-01-07T10:00:00.000+99:99',
  '2027-01-07T10:00:00.000',
])('%s is rejected', (text) => {
  expect(instantSchema.safeParse(text).success).toBe(false);
});
