import { rentRangeSchema } from '../rentRangeSchema';

function getFieldErrors(values) {
  const { error } = rentRangeSchema.validate(values, { abortEarly: false });
  return Object.fromEntries(error.details.map(({ path, message }) => [path[0], message]));
}

test('omits a blank bound', () => {
  expect(rentRangeSchema.validate({ rentMin: ' ', rentMax: '1.200' })).toEqual({
    value: { rentMax: 1200 },
  });
});

test('accepts equal bounds', () => {
  expect(rentRangeSchema.validate({ rentMin: '850,50', rentMax: '850.50' })).toEqual({
    value: { rentMin: 850.5, rentMax: 850.5 },
  });
});

test('reports a malformed amount on its own field only', () => {
  expect(getFieldErrors({ rentMin: '1,2,3', rentMax: '900' })).toEqual({
    rentMin: 'properties.filters.amountInvalid',
  });
});

test('refuses a maximum below the minimum', () => {
  expect(getFieldErrors({ rentMin: '1.200', rentMax: '900' })).toEqual({
    rentMax: 'properties.filters.maximumBelowMinimum',
  });
});

test("refuses an amount above the server's limit", () => {
  expect(getFieldErrors({ rentMin: '', rentMax: '1000000000' })).toEqual({
    rentMax: 'properties.filters.amountTooLarge',
  });
});
