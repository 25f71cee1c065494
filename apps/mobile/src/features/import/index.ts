export { type SheetProps, SpellingChoices } from './column-choices';
export { ExampleSheet } from './example-sheet';
export { FilePanel } from './file-panel';
export { ProblemList } from './problem-list';
export { useSheet } from './use-sheet';
export { useWorkedOut } from './use-worked-out';
