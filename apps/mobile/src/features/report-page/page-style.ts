import { palettes } from '@/ui/tokens';

const { ink, muted, seam, steel } = palettes.light;

/** Black on white and ruled, so that it survives a photocopier. */
const RULES = `
* { box-sizing: border-box }
body { margin: 0; font: 9.5pt/1.3 'Helvetica Neue', Helvetica, Arial, sans-serif; font-variant-numeric: tabular-nums; color: ${ink} }
h1, h2, h3, p, dl, dd, ul { margin: 0 }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 18pt; padding-bottom: 7pt; border-bottom: 4pt double ${steel} }
header > :last-child { flex: none; text-align: right }
h1 { font-size: 19pt; line-height: 1.15; overflow-wrap: anywhere }
.farm, .period { font-size: 11.5pt; font-weight: 700; overflow-wrap: anywhere }
.small, small, dt, .notes { font-size: 8pt; font-weight: 400; color: ${muted} }
.figures { display: flex; flex-wrap: wrap; gap: 6pt 0; padding: 9pt 0; border-bottom: 0.5pt solid ${seam} }
.figures div { flex: 1 1 auto; padding: 0 10pt; border-left: 0.5pt solid ${seam} }
.figures div:first-child { padding-left: 0; border-left: 0 }
.figures dd { font-size: 14pt; font-weight: 700; white-space: nowrap }
.caution, .empty { margin-top: 9pt; padding: 5pt 8pt; border: 0.75pt solid ${ink} }
h2 { margin-top: 13pt; font-size: 9pt; letter-spacing: 0.06em; text-transform: uppercase; break-after: avoid }
table { width: 100%; border-collapse: collapse }
tr { break-inside: avoid }
th, td { padding: 3pt 0 3pt 9pt; text-align: left; vertical-align: baseline; border-bottom: 0.5pt solid ${seam} }
tr > :first-child { padding-left: 0; overflow-wrap: anywhere }
td small { display: block }
th { font-size: 8pt; color: ${muted}; vertical-align: bottom; border-bottom: 1pt solid ${ink} }
.number { text-align: right }
td.number, td.day { white-space: nowrap }
td.lead, .total td { font-weight: 700 }
.total td { border-top: 1pt solid ${ink}; border-bottom: 0 }
.total { break-before: avoid }
.exhibit { display: flex; align-items: flex-start; gap: 18pt; margin-top: 14pt; padding-top: 10pt; border-top: 1pt solid ${ink}; break-inside: avoid }
.exhibit > div { flex: 1 }
.exhibit h3 { font-size: 11.5pt; margin-bottom: 4pt }
.exhibit img { display: block; max-width: 100%; max-height: 3.9in; margin-left: auto; border: 0.5pt solid ${seam} }
.notes { margin-top: 13pt; padding-left: 11pt; break-inside: avoid }
.signature { display: flex; gap: 24pt; margin-top: 32pt; break-inside: avoid; break-before: avoid }
.signature p { flex: 1; padding-top: 3pt; border-top: 0.75pt solid ${ink} }
.signature p:first-child { flex: 2.5 }
`;

/** Every character but a plain letter or digit is written as its number, so that no name can end the string. */
function cssString(text: string): string {
  return `'${text.replace(/[^a-z0-9]/giu, (character) => `\\${character.codePointAt(0)?.toString(16)} `)}'`;
}

/** The foot of each page says whose it is, where a browser knows margin boxes. */
export function pageStyle(foot: string): string {
  const small = `font: 8pt Helvetica, Arial, sans-serif; color: ${muted}`;
  return `@page {
  margin: 0.6in;
  @bottom-left { content: ${cssString(foot)}; ${small} }
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); ${small} }
}${RULES}`;
}
