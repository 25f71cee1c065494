import { describe, expect, test } from 'vitest';
import { readTyped } from '../testing/typed-ticket';

function ticket(head: string, foot = ''): ReturnType<typeof readTyped> {
  return readTyped(`
    Prairie Gold Grain Inc          ${head}
    Date: 10/12/26
    Commodity: Soybeans
    Gross   61,240
    Tare    30,110
    Net     31,130
    Moisture  12.2
    ${foot}`);
}

describe('a field is given plainly only with a label or a proof', () => {
  test.each([
    ['072706', true],
    ['No. 072706', false],
  ])('the number in %s', (head, isHighlighted) => {
    const { fields, highlighted } = ticket(head);
    expect(fields.ticketNo).toBe('072706');
    expect(highlighted.includes('ticketNo')).toBe(isHighlighted);
  });

  test('a figure that only looks like a test weight', () => {
    const { fields, highlighted } = ticket('No. 4417', 'Bulk      56.8');
    expect(fields.testWeight).toBe(56.8);
    expect(highlighted).toContain('testWeight');
  });

  test('a dockage with a garbled label is offered when it explains the bushels', () => {
    const read = (netBushels: string) =>
      ticket('No. 4417', `Test Wt   56.8\n    Doozaco   3.3%\n    Net Bu    ${netBushels}`);
    expect(read('501.71').fields.dockagePct).toBe(3.3);
    expect(read('501.71').highlighted).toContain('dockagePct');
    expect(read('518.83').fields.dockagePct).toBeNull();
  });
});

describe('print that is not what it seems', () => {
  test('the N of a number sign is no part of the number, unless a sign came before it', () => {
    expect(ticket('N72719').fields.ticketNo).toBe('72719');
    expect(ticket('N72719').highlighted).toContain('ticketNo');
    expect(ticket('Ticket No. N72719').fields.ticketNo).toBe('N72719');
  });

  test.each(['Less dockage 1.5%      467', 'Less dockage % 1.5      467'])('%s is the grade', (row) => {
    expect(ticket('No. 4417', row).fields.dockagePct).toBe(1.5);
  });

  test('bushels after "Less dockage" are not', () => {
    expect(ticket('No. 4417', 'Less dockage  7.78 bu').fields.dockagePct).toBeNull();
  });

  test('the side of a box before a test weight', () => {
    const { fields, highlighted } = ticket('No. 4417', 'Test Wt   160.1');
    expect(fields.testWeight).toBe(60.1);
    expect(highlighted).toContain('testWeight');
  });
});
