import { pageHtml } from './page-html';
import { dollarsColumn, section } from './report';

test('what people typed stays text, wherever it stands on the page', () => {
  const typed = `'}</style></title><script>"&`;
  const items = [1.1, 2.2].map((amount) => ({ amount, ticketIds: [] }));
  const table = section(typed, items, [
    { title: typed, value: () => typed },
    { title: 'Buyer', under: true, value: () => typed },
    dollarsColumn('Amount', ({ amount }) => amount),
  ]);
  const html = pageHtml(
    {
      ...{ title: typed, period: typed, empty: typed, cautions: [typed], notes: [typed], signed: true },
      figures: [{ label: typed, value: typed, unit: typed, ticketIds: [] }],
      sections: [table],
      exhibits: [{ title: typed, steps: [[typed, typed]], photoOf: 'ticket' }],
    },
    { farmName: typed, today: '2026-10-12', photos: new Map([['ticket', 'AAAA']]) },
  );
  expect(html).not.toMatch(/<script|'}/);
  expect(html.match(/<\/style>|<\/title>/g)).toHaveLength(2);
  expect(html).toContain('alt="&#39;}&lt;/style&gt;&lt;/title&gt;&lt;script&gt;&quot;&amp;"');
  expect(html).toContain('<td>Total</td><td class="number">$3.30</td>');
});
