import Joi from 'joi';

import { emailSchema } from '../../utils/validation';

export const signInSchema = Joi.object({
  email: emailSchema,
  password: Joi.string().messages({ 'string.empty': 'validation.passwordRequired' }),
});
