export { useHauling } from './contract-bar';
export { ContractRow } from './contract-row';
