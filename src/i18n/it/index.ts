export { common } from './common';
export { fields, status, steps } from './service';
