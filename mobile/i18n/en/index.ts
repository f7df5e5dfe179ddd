export { common } from './common';
export { time } from './time';
