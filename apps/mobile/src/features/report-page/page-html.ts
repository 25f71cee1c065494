import { formatDay } from '@grain/ledger';
import escapeHtml from 'escape-html';

import { pageStyle } from './page-style';
import {
  type Exhibit,
  filledSections,
  isNumeric,
  type Line,
  type Report,
  type ReportColumn,
  type Section,
  showLine,
} from './report';

interface Markup {
  markup: string;
}

type Content = string | Markup | Content[] | false | undefined;

function render(content: Content): string {
  if (Array.isArray(content)) return content.map(render).join('');
  return typeof content === 'object' ? content.markup : escapeHtml(content || '');
}

/** Whatever is put into this template is escaped, unless it came out of the template. */
function markup(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return { markup: parts.map((part, at) => part + render(contents[at])).join('') };
}

function classOf(column: ReportColumn): string {
  return `${isNumeric(column) ? 'number' : (column.kind ?? 'text')}${column.lead ? ' lead' : ''}`;
}

function row(columns: ReportColumn[], line: Line, isTotal = false): Markup {
  const { name, detail, cells } = showLine(columns, line);
  const rest = cells.map(({ column, text }) => markup`<td class="${classOf(column)}">${text}</td>`);
  return markup`<tr class="${isTotal && 'total'}"><td>${name}${detail && markup`<small>${detail}</small>`}</td>${rest}</tr>`;
}

function table({ title, columns, lines, total }: Section): Markup {
  const heads = columns.map(
    (column) => !column.under && markup`<th class="${classOf(column)}">${column.title}</th>`,
  );
  const rows = [lines.map((line) => row(columns, line)), total && row(columns, total, true)];
  return markup`<h2>${title}</h2><table><thead><tr>${heads}</tr></thead><tbody>${rows}</tbody></table>`;
}

function exhibit({ title, steps, photoOf }: Exhibit, photos: Letterhead['photos']): Markup {
  const rows = steps.map(
    ([label, figure], at) =>
      markup`<tr class="${at === steps.length - 1 && 'total'}"><td>${label}</td><td class="number">${figure}</td></tr>`,
  );
  const jpeg = photoOf && photos.get(photoOf);
  const photo = jpeg
    ? markup`<img alt="${title}" src="data:image/jpeg;base64,${jpeg}">`
    : markup`<p class="small">${photoOf ? 'The photo could not be included.' : 'This ticket was entered without a photo.'}</p>`;
  return markup`<section class="exhibit"><div><h3>${title}</h3><table>${rows}</table></div><div>${photo}</div></section>`;
}

export interface Letterhead {
  farmName: string;
  today: string;
  /** In base64, by ticket id. */
  photos: ReadonlyMap<string, string>;
}

/** A whole page that asks nothing of the network. */
export function pageHtml(report: Report, { farmName, today, photos }: Letterhead): string {
  const { title, period, cautions = [], exhibits = [], notes, signed } = report;
  const tables = filledSections(report).map(table);
  const figures = report.figures.map(
    ({ label, value, unit }) => markup`<div><dt>${label}</dt><dd>${value} <small>${unit}</small></dd></div>`,
  );
  return markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${farmName}, ${title}, ${period}</title>
<style>${{ markup: pageStyle(`${farmName} · ${title} · ${period}`) }}</style>
</head>
<body>
<header>
<div><p class="farm">${farmName}</p><h1>${title}</h1></div>
<div><p class="period">${period}</p><p class="small">Prepared ${formatDay(today)} from the farm’s own records</p></div>
</header>
${figures.length > 0 && markup`<dl class="figures">${figures}</dl>`}
${cautions.map((caution) => markup`<p class="caution">${caution}</p>`)}
${tables.length > 0 ? tables : markup`<p class="empty">${report.empty}</p>`}
<ul class="notes">${notes.map((note) => markup`<li>${note}</li>`)}</ul>
${exhibits.map((each) => exhibit(each, photos))}
${signed && markup`<div class="signature small"><p>Signed, for ${farmName}</p><p>Date</p></div>`}
</body>
</html>`.markup;
}
