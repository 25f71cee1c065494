export { BinPicture } from './bin-picture';
export { formatFill } from './bin-words';
