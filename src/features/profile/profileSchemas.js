import Joi from 'joi';

import {
  emailSchema,
  nameSchema,
  newPasswordSchema,
  passwordSchema,
  phoneSchema,
} from '../../utils/validation';
import { compactIban, findIbanError } from './ibanRules';

function convertIban(text, helpers) {
  const iban = compactIban(text);
  const ibanError = findIbanError(iban);
  return ibanError ? helpers.message(`profile.payout.ibanErrors.${ibanError}`) : iban;
}

export const contactDetailsSchema = Joi.object({
  phone: phoneSchema,
  publicEmail: emailSchema.trim().empty('').default(null),
});

export const newPayoutAccountSchema = Joi.object({
  payoutHolder: nameSchema,
  iban: Joi.string()
    .custom(convertIban)
    .messages({ 'string.empty': 'profile.payout.ibanErrors.required' }),
  currentPassword: passwordSchema,
});

/** An empty `iban` is omitted, so the saved one stays. */
export const existingPayoutAccountSchema = newPayoutAccountSchema.fork('iban', (schema) =>
  schema.empty(''),
);

export const changePasswordSchema = Joi.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export const deleteAccountSchema = Joi.object({ password: passwordSchema });
