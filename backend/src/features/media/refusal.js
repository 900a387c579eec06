import { PHOTO_REFUSALS } from '#rules/careForms';
import { UserError } from '../../platform/errors.js';

export const photoRefusal = (code, status = 400) =>
  new UserError(status, code, PHOTO_REFUSALS[code], { fields: { file: PHOTO_REFUSALS[code] } });
