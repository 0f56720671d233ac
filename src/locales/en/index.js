import accessCodes from './accessCodes.json';
import application from './application.json';
import assignments from './assignments.json';
import auth from './auth.json';
import common from './common.json';
import earnings from './earnings.json';
import errors from './errors.json';
import home from './home.json';
import notifications from './notifications.json';
import profile from './profile.json';
import properties from './properties.json';
import validation from './validation.json';
import visits from './visits.json';

export default {
  accessCodes,
  application,
  assignments,
  auth,
  common,
  earnings,
  errors,
  home,
  notifications,
  profile,
  properties,
  validation,
  visits,
};
