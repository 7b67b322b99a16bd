// Each export is one namespace, named as in useTranslation('<namespace>').
export { auth } from './auth';
export { common } from './common';
export { errors } from './errors';
export { kiosk } from './kiosk';
export { more } from './more';
export { schedule } from './schedule';
export { settings } from './settings';
export { studentDetail } from './studentDetail';
export { studentEdit } from './studentEdit';
export { students } from './students';
export { sync } from './sync';
export { feeds } from './feeds';
export { inquiry } from './inquiry';
export { signage } from './signage';
export { templates } from './templates';
