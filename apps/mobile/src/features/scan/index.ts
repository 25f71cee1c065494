export type { Scan } from './scanner';
export { useScan, useScanner } from './use-scanner';
