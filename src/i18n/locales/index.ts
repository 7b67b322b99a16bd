// Each export is one namespace, named as in useTranslation('<namespace>').
export { common } from './common';
