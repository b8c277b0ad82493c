import approver from './approver.json';
import auth from './auth.json';
import check from './check.json';
import common from './common.json';
import documents from './documents.json';
import drones from './drones.json';
import errors from './errors.json';
import form from './form.json';
import map from './map.json';
import pilots from './pilots.json';
import profile from './profile.json';
import settings from './settings.json';
import tabs from './tabs.json';
import zone from './zone.json';

export const fr = {
  approver,
  auth,
  check,
  common,
  documents,
  drones,
  errors,
  form,
  map,
  pilots,
  profile,
  settings,
  tabs,
  zone,
};
