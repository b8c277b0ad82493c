import check from './check.json';
import common from './common.json';
import map from './map.json';
import tabs from './tabs.json';
import zone from './zone.json';

export const en = { check, common, map, tabs, zone };
