import Joi from 'joi';

import { nameSchema, phoneSchema } from '../../utils/validation';

const MAX_EXPERIENCE_YEARS = 60;

export const registrationSchema = Joi.object({
  fullName: nameSchema.messages({ 'string.empty': 'application.registration.fullNameRequired' }),
  phone: phoneSchema,
  city: nameSchema.messages({ 'string.empty': 'application.registration.cityRequired' }),
  experienceYears: Joi.number()
    .integer()
    .min(0)
    .max(MAX_EXPERIENCE_YEARS)
    .messages({ '*': 'application.registration.experienceInvalid' }),
  licenceNo: nameSchema.empty(''),
  consent: Joi.valid(true).messages({ '*': 'application.registration.consentRequired' }),
});
