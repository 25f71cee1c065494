export { useHauling } from './contract-bar';
export { ContractRow } from './contract-row';
export { TYPE_NAMES } from './contract-words';
