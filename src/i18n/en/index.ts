export { common } from './common';
export { fields, status, steps } from './service';
export { signature } from './signature';
