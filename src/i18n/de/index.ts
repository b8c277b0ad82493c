import approver from './approver.json';
import auth from './auth.json';
import calendar from './calendar.json';
import check from './check.json';
import common from './common.json';
import documents from './documents.json';
import drones from './drones.json';
import errors from './errors.json';
import form from './form.json';
import map from './map.json';
import messages from './messages.json';
import notifications from './notifications.json';
import pilots from './pilots.json';
import planForm from './planForm.json';
import plans from './plans.json';
import profile from './profile.json';
import settings from './settings.json';
import tabs from './tabs.json';
import zone from './zone.json';

export const de = {
  approver,
  auth,
  calendar,
  check,
  common,
  documents,
  drones,
  errors,
  form,
  map,
  messages,
  notifications,
  pilots,
  planForm,
  plans,
  profile,
  settings,
  tabs,
  zone,
};
