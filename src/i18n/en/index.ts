export { common } from './common';
export { fields, status, steps } from './service';
export { signature } from './signature';
export { conflict } from './conflict';
export { queue } from './queue';
export { wizard } from './wizard';
export { serviceDetail } from './serviceDetail';
export { summary } from './summary';
