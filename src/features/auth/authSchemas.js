import Joi from 'joi';

import { removeInvisibleCharacters } from '../../utils/text';
import { emailSchema, newPasswordSchema, passwordSchema } from '../../utils/validation';

export const signInSchema = Joi.object({ email: emailSchema, password: passwordSchema });

export const createAccountSchema = Joi.object({ email: emailSchema, password: newPasswordSchema });

export const forgotPasswordSchema = Joi.object({ email: emailSchema });

export const resetPasswordSchema = Joi.object({
  code: Joi.string()
    .custom((text) => removeInvisibleCharacters(text).replace(/[\s.-]/g, ''))
    .pattern(/^\d{6}$/)
    .messages({ '*': 'auth.resetPassword.codeInvalid' }),
  newPassword: newPasswordSchema,
});
