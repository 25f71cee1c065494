export { PendingMark } from './pending-mark';
