/** The recogniser's classes: 0 is the blank between characters, and class n is ALPHABET[n], printable ASCII. */
export const ALPHABET = ['', ...Array.from({ length: 95 }, (_, offset) => String.fromCharCode(32 + offset))];

/** The length of the filter that blurs a line before it is read. */
export const TAPS = 5;
