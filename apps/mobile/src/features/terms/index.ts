export { ShrinkCheck } from './shrink-check';
