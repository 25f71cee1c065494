export { type Scan, waitsForSignal } from './scanner';
export { useScan, useScanner } from './use-scanner';
