// Each export is one namespace, named as in useTranslation('<namespace>').
export { common } from './common';
export { errors } from './errors';
export { kiosk } from './kiosk';
export { sync } from './sync';
