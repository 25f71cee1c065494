export { DeadlinesPanel } from './deadlines-panel';
