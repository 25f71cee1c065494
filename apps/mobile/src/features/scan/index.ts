export { mayReplacePhoto } from './may-replace-photo';
export { type Scan, waitsForSignal, whyNotKept } from './scanner';
export { useScan, useScanner } from './use-scanner';
