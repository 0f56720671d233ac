// The joi rules that several forms share. Every message is a translation key.
import Joi from 'joi';

import { normalizePhone } from './phone';
import { removeInvisibleCharacters } from './text';

const MAX_NAME_LENGTH = 120;
const MAX_EMAIL_LENGTH = 254;
const MAX_PASSWORD_LENGTH = 128;

export const MIN_PASSWORD_LENGTH = 10;

export const nameSchema = Joi.string().trim().max(MAX_NAME_LENGTH).messages({
  'string.empty': 'validation.nameRequired',
  'string.max': 'validation.nameTooLong',
});

export const emailSchema = Joi.string()
  .custom((text) => removeInvisibleCharacters(text).trim())
  .max(MAX_EMAIL_LENGTH)
  .email({ tlds: false })
  .messages({ 'string.empty': 'validation.emailRequired', '*': 'validation.emailInvalid' });

export const passwordSchema = Joi.string().max(MAX_PASSWORD_LENGTH).messages({
  'string.empty': 'validation.passwordRequired',
  'string.max': 'validation.passwordTooLong',
});

export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH).messages({
  'string.empty': 'validation.passwordTooShort',
  'string.min': 'validation.passwordTooShort',
});

/** Converts the value to E.164. */
export const phoneSchema = Joi.string()
  .trim()
  .custom((text, helpers) => normalizePhone(text) ?? helpers.error('any.invalid'))
  .messages({ 'string.empty': 'validation.phoneRequired', '*': 'validation.phoneInvalid' });

/** Marks the fields of a react-hook-form `form` that the server's 422 `error` names. */
export function setServerFieldErrors(form, error) {
  Object.keys(error.body?.fieldErrors ?? {})
    .filter((name) => name in form.getValues())
    .forEach((name) => form.setError(name, { message: 'validation.refused' }));
}
