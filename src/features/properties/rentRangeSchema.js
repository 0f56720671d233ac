import Joi from 'joi';

import { parseAmount } from './parseAmount';

const MAX_AMOUNT = 999_999_999;

function convertAmount(text, helpers) {
  const amount = parseAmount(text);
  if (amount === null) return helpers.message('properties.filters.amountInvalid');
  if (amount > MAX_AMOUNT) return helpers.message('properties.filters.amountTooLarge');
  return amount;
}

function validateMaximum(rentMax, helpers) {
  const [{ rentMin }] = helpers.state.ancestors;
  const isReversed = Number.isFinite(rentMin) && Number.isFinite(rentMax) && rentMax < rentMin;
  return isReversed ? helpers.message('properties.filters.maximumBelowMinimum') : rentMax;
}

const amountSchema = Joi.string().trim().empty('').custom(convertAmount);

/** Converts both texts to numbers, and omits a blank one. */
export const rentRangeSchema = Joi.object({
  rentMin: amountSchema,
  rentMax: amountSchema.custom(validateMaximum),
});
