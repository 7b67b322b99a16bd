// Each export is one namespace, named as in useTranslation('<namespace>').
export { auth } from './auth';
export { common } from './common';
export { errors } from './errors';
export { feeds } from './feeds';
export { inquiry } from './inquiry';
export { kiosk } from './kiosk';
export { mail } from './mail';
export { more } from './more';
export { outbox } from './outbox';
export { schedule } from './schedule';
export { settings } from './settings';
export { signage } from './signage';
export { studentDetail } from './studentDetail';
export { studentEdit } from './studentEdit';
export { students } from './students';
export { sync } from './sync';
export { templates } from './templates';
