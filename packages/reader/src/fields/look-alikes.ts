const AS_LETTER: Record<string, string> = { '0': 'O', '1': 'I', '5': 'S', '8': 'B' };
const AS_DIGIT: Record<string, string> = {
  O: '0',
  D: '0',
  Q: '0',
  I: '1',
  L: '1',
  '|': '1',
  S: '5',
  B: '8',
  Z: '2',
};

/** Upper-cases a line and settles O against 0, and the like, by their neighbours. Its length never changes. */
export function settleLookAlikes(text: string): string {
  return (
    text
      .replace(/(?<=\d)l(?![a-z])|(?<![a-z])l(?=[\d.]\d)/gi, (char) => (char === 'l' ? '1' : char))
      .toUpperCase()
      .replace(/(?<=[\d\s])[1I|](?=BS?(?![A-Z\d]))/g, 'L')
      // A lone digit inside a word: WEIGH0UT, BUSHE1S, M0ISTURE.
      .replace(
        /(?<=[A-Z]{2})[0158](?=[A-Z]+(?![A-Z\d]))|(?<=[A-Z])[0158](?=[A-Z]{2})|(?<![\d.,#])0(?=[A-Z]{2})/g,
        (digit) => AS_LETTER[digit]!,
      )
      .replace(/(?<=\b[MN])0(?![\d,/-]|\.\d{1,2}\b)/g, 'O')
      // A lone letter inside a figure, or an O at either end of one.
      .replace(/(?<=\d[.,/]?)[ODQI|SBZ](?=[.,/]?\d)/g, (letter) => AS_DIGIT[letter]!)
      .replace(/(?<=\d[.,/]?)O+(?=LB|KG|[^A-Z]|$)|(?<![A-Z]|\bP\.)O+(?=[.,/]?\d)/g, (letters) =>
        '0'.repeat(letters.length),
      )
  );
}
