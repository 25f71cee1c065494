/**
 * The weights that are set by hand. Those that choose between candidates are fitted, in `fitted.json`.
 * `accuracy.test.ts` in the benchmark says whether a change here made reading worse.
 */

/** The odds that a value belongs to a label, when it stands just where it should on that side. */
export const SIDE_ODDS = { right: 100, under: 70, left: 5, over: 12 };

export const PLACEMENT = {
  /** Times the odds, for a value in its label's own line of print, or within three heights of it. */
  sameLine: 3,
  close: 1.5,
  /** For a value above or below a label whose colon points right. */
  pastColon: 0.3,
  /** For one anywhere in the box below a label, or overlapping it out of line. */
  inBox: 0.3,
  overlapping: 0.35,
  /** For one that is level with its label, when the form's other values have slipped. */
  notSlipped: 0.3,
  /** How far a row wanders, in heights of print: always, and for each height of its length. */
  wander: 0.3,
  drift: 0.018,
};

/** What is left of the odds when this stands between a label and a value. */
export const PASSES = {
  label: 0.002,
  numberSign: 0.5,
  words: 0.01,
  letters: 0.4,
  figure: 0.02,
  digit: 0.1,
  gradeOfCrop: 0.8,
  clock: 0.6,
  nearerNeighbour: 0.05,
};

/** How well a value suits a label, where 1 is just what it should have. */
export const FIT = {
  /** Any figure, since it may be garbled. */
  stray: 0.02,
  date: 2,
  impossibleDate: 0.5,
  serialByTitle: 0.05,
  bushelsForWeight: 0.5,
  unlikely: 0.1,
  loose: 0.3,
};

/** Times a figure's clarity. */
export const CLARITY = {
  /** A mark had to be supposed, or a digit changed to suit the arithmetic. */
  mended: 0.7,
  /** Its form is not the usual one: a date with the day first, letters run into a number. */
  odd: 0.6,
  /** A last digit that may be a % sign, or one that may have been lost. */
  oddEnding: 0.75,
  /** A name with a word that no list holds. */
  unknownName: 0.98,
};

/** What is left of the doubt in a figure that the paper's arithmetic bears out. */
export const DOUBT_LEFT = {
  proved: 0.03,
  /** By one of many rules of shrink, which fits by accident about once in ten. */
  likely: 0.2,
};

/** The least chance at which a field is given at all. Nearly every ticket has the usual fields, and those that it has filled in by their labels. */
export const LEAST_CHANCE = { usual: 0.12, optional: 0.45, unnamed: 0.85, unread: 0.2 };

/** The confidence of whatever must be highlighted, however clear it was. */
export const DOUBTED = 0.7;

/** The most for a figure that no label or arithmetic supports. Even the least caution takes it under the highlight. */
export const UNGROUNDED = 0.82;

/** The power to which every confidence is raised. It grows with the share of a page's figures that are less sure than `unclear`. */
export const CAUTION = { least: 1.25, most: 2.75, perShare: 4, unclear: 0.75 };

/** The summed confidence that makes a paper a scale ticket: in its weights, in its crop, grades and bushels, or faintly in both. */
export const TICKET_SIGNS = { weights: 0.7, grain: 1.4, faintWeights: 0.2, faintGrain: 0.5 };

/** A side's odds are scaled by its `prior`, and by `perNeighbour` for each label near by that has its value on that side. */
export const FASHION = { usual: { prior: 1, perNeighbour: 3 }, unusual: { prior: 0.15, perNeighbour: 6 } };
