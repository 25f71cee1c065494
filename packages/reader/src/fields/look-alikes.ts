const AS_LETTER: Record<string, string> = { '0': 'O', '1': 'I', '5': 'S', '8': 'B' };
const AS_DIGIT: Record<string, string> = {
  O: '0',
  D: '0',
  Q: '0',
  G: '0',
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
      .replace(/(?<=^\W*\d+)b(?=[\d.])/, '6')
      // By hand, a crossed 7 is read as a plus, and a slanting 1 as a stroke. 11+19 is a time, and 07/2926 a date.
      .replace(/(?<=^\d+)\+(?=\d+$)/, (plus) => (/^[012]?\d\+[0-5]\d$/.test(text) ? plus : '7'))
      .replace(/(?<=^\d+)\/(?=\d+$)/, (stroke) =>
        text.length < 5 || /^[01]?\d\/|\/(20)?[23]\d$/.test(text) ? stroke : '1',
      )
      .replace(/(?<=^|[ _:])\/(?=\d\.\d)/, '1')
      .replace(/(?<=\d)q|(?<![a-z])q(?=\d)/g, '9')
      .replace(/(?<=\d ?)[1I](?=bs?(?![a-z\d]))/g, 'l')
      .toUpperCase()
      .replace(/[}\]!|](?=[\d/-])(?<=[\d/-].)|(?<=\d[/.-]?)[}!]|(?<=\d)V(?=\/)/g, '1')
      .replace(/\bJU1(?=[-/ Y])/g, 'JUL')
      .replace(/\bH2[O0](?!\d)/g, 'HZO')
      // In dot matrix, a W is an H with one more dot.
      .replace(/^TH(?=:?$|:? ?\d\d\.\d)/, 'TW')
      .replace(/\bGR[O0][S5]{2}/g, 'GROSS')
      // Pounds, as 1b, Ibs, L85 or 16s.
      .replace(
        /(?<=\d{3} ?)(?:[1I|L]B[S5]?|L[86][S5]?|[1I][86]S)(?![A-FH-MO-SU-Z\d])|(?<=\d{3} |\d[.,]\d\d0)1[68]5?(?= *$)/g,
        (unit) => 'LBS'.slice(0, unit.length),
      )
      .replace(/(?<=\s)[1I|](?=BS?(?![A-Z\d]))/g, 'L')
      // The % of a label, read as a digit.
      .replace(/(?<=(?:GE|RE|ST|KG|CK) ?)\d(?=:(?![0-5]\d(?![.\d])))/g, '%')
      .replace(/(?<=\d\.\d\d ?)8(?=U)/g, 'B')
      .replace(/(?<![\d.,])5(?=[A-Z]{4})|(?<=[A-Z]{4}|LB)5(?![\d.,%]|[/-]\d)/g, 'S')
      // A weight with letters for some of its digits: Z1,680 or 17,9BG.
      .replace(/(?<![A-Z\d])[\dOBSZIG]{1,2}[,.][\dOBSZIG]{3}(?=LB|[^A-Z\d]|$)/g, (weight) =>
        /\d.*\d.*\d/.test(weight) ? weight.replace(/[A-Z]/g, (letter) => AS_DIGIT[letter]!) : weight,
      )
      // A lone digit inside a word: WEIGH0UT, BUSHE1S, M0ISTURE.
      .replace(
        /(?<=[A-Z]{2})[0158](?=[A-Z]+(?![A-Z\d]))|(?<=[A-Z])[0158](?=[A-Z]{2})|(?<![\d.,#])0(?=[A-Z]{2})/g,
        (digit) => AS_LETTER[digit]!,
      )
      .replace(/(?<=\b[MN])0(?![\d,/-]|\.\d{1,2}\b)/g, 'O')
      // A lone letter inside a figure, or an O at either end of one.
      .replace(/(?<=\d[.,/]?)[ODQGI|SBZ](?=[.,/]?\d)/g, (letter) => AS_DIGIT[letter]!)
      .replace(/(?<=\d[.,])[BSI](?![A-Z\d])/g, (letter) => AS_DIGIT[letter]!)
      .replace(/(?<=\d[.,/]?)O+(?=LB|KG|[^A-Z]|$)|(?<![A-Z]|\bP\.)O+(?=[.,/]?\d)/g, (letters) =>
        '0'.repeat(letters.length),
      )
      // The side of a box, after bushels.
      .replace(/(?<=\d{3}\.\d\d)1$/, '|')
  );
}
