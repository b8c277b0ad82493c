import approver from './approver.json';
import areaImport from './areaImport.json';
import auth from './auth.json';
import calendar from './calendar.json';
import check from './check.json';
import clearance from './clearance.json';
import common from './common.json';
import crash from './crash.json';
import documents from './documents.json';
import drones from './drones.json';
import errors from './errors.json';
import feeds from './feeds.json';
import flightLog from './flightLog.json';
import flightPass from './flightPass.json';
import form from './form.json';
import live from './live.json';
import logExport from './logExport.json';
import map from './map.json';
import messages from './messages.json';
import notifications from './notifications.json';
import outbox from './outbox.json';
import pilots from './pilots.json';
import planForm from './planForm.json';
import plans from './plans.json';
import profile from './profile.json';
import rules from './rules.json';
import settings from './settings.json';
import sites from './sites.json';
import tabs from './tabs.json';
import temporaryZones from './temporaryZones.json';
import zone from './zone.json';

export const de = {
  approver,
  areaImport,
  auth,
  calendar,
  check,
  clearance,
  common,
  crash,
  documents,
  drones,
  errors,
  feeds,
  flightLog,
  flightPass,
  form,
  live,
  logExport,
  map,
  messages,
  notifications,
  outbox,
  pilots,
  planForm,
  plans,
  profile,
  rules,
  settings,
  sites,
  tabs,
  temporaryZones,
  zone,
};
