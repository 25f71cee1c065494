import { describe, expect, test } from 'vitest';
import { readTyped } from '../testing/typed-ticket';

const WEIGHTS = { grossLbs: 61240, tareLbs: 30110, netLbs: 31130 };

describe('weights', () => {
  test.each([
    ['stamped, value first', '61240 LB G\n30110 LB T\n31130 LB N'],
    ['with gross printed twice', '61240 lb INBOUND\n61240 lb GROSS RECALLED\n30110 lb TARE\n31130 lb NET'],
    ['with no labels', 'Truck 4471\n\n61240\n30110\n31130'],
    ['with no labels and a doubtful digit', '6124{9}\n30110\n31130'],
    ['net first', 'Net 31130\nGross 61240\nTare 30110'],
    ['outbound, so lighter first', 'Weigh In 30110\nWeigh Out 61240\nNet 31130'],
    ['with a comma read as a point, and lb as 1b', 'Gross 61.240 1b\nTare 30,110 1b\nNet 31.1301bs'],
    ['with a letter for a digit', 'CROSS 6124O\nTARE 3O11O\nHET 31130'],
  ])('%s', (_, typed) => {
    expect(readTyped(typed).fields).toMatchObject(WEIGHTS);
  });

  test('with no labels, tare and net are highlighted, since they could be the other way round', () => {
    expect(readTyped('61240\n30110\n31130').highlighted).toEqual(
      expect.arrayContaining(['tareLbs', 'netLbs']),
    );
  });

  test('printed bushels say which is the net', () => {
    const { fields, highlighted } = readTyped('Corn\n61240\n31130\n30110\nGross Bu 555.89');
    expect(fields).toMatchObject(WEIGHTS);
    expect(highlighted).not.toContain('netLbs');
  });

  test('a doubtful digit is mended by the sum', () => {
    const { fields, highlighted, warnings } = readTyped('Gross 564{8}0\nTare 17560\nNet 38840');
    expect(fields.grossLbs).toBe(56400);
    expect([highlighted, warnings]).toEqual([[], []]);
  });

  test('so are slashed zeros in all three', () => {
    expect(readTyped('Gross 6124{8}\nTare 3{8}110\nNet 3113{9}').fields).toMatchObject(WEIGHTS);
  });

  test('a lost digit is put back, not taken from another weight', () => {
    expect(readTyped('Gross 72,640\nTare 7,9{0}0\nNet 54,740').fields).toMatchObject({
      grossLbs: 72640,
      tareLbs: 17900,
    });
  });

  test('clear weights that do not add up are left as printed, with a warning', () => {
    const { fields, highlighted, warnings } = readTyped('Gross 61240\nTare 30110\nNet 31030');
    expect(fields.netLbs).toBe(31030);
    expect(highlighted).toEqual(['grossLbs', 'tareLbs', 'netLbs']);
    expect(warnings).toEqual([
      { code: 'weights_do_not_add_up', grossLbs: 61240, tareLbs: 30110, printedNetLbs: 31030 },
    ]);
  });

  test('a weight that was worked out and not seen is highlighted', () => {
    const { fields, highlighted } = readTyped('Gross 61240\nTare\nNet 31130');
    expect(fields.tareLbs).toBe(30110);
    expect(highlighted).toContain('tareLbs');
  });

  test('a round figure that nothing names is no weight', () => {
    const receipt = readTyped(
      'Corner Hardware\nLot 12, Jalan Besar\n40000 Shah Alam\nReceipt 10442\nTotal  12.50',
    );
    expect([receipt.fields.grossLbs, receipt.isTicket]).toEqual([null, false]);
  });

  test('a ticket may have only a net weight, or only bushels', () => {
    const net = readTyped('Corn\nNet Weight 31,130 lb');
    expect(net.fields).toMatchObject({ grossLbs: null, tareLbs: null, netLbs: 31130, netBushels: 555.89 });
    const bushels = readTyped('Corn\nNet Bushels 555.89');
    expect(bushels.fields).toMatchObject({ netLbs: null, netBushels: 555.89 });
    expect([net.isTicket, bushels.isTicket]).toEqual([true, true]);
  });
});

describe('kilograms are never taken for pounds', () => {
  test.each([
    ['kg', 'Gross 41,250 kg\nTare 15,100 kg\nNet 26,150 kg'],
    ['kg', 'Gross (kg)  41250\nTare (kg)   15100\nNet (kg)    26150'],
    ['kg', 'All weights in kilograms\n\n\n\n\nGross 41250\nTare 15100\nNet 26150'],
    ['t', 'Gross 41.250 MT\nTare 15.100 MT\nNet 26.150 MT'],
    ['t', 'Gross 41.25 t\nTare 15.10 t\nNet 26.15 t'],
    ['t', 'Tonnes\nGross  41.25\nTare   15.10\nNet    26.15'],
    ['t', 'Tonnes\nGross  41.250\nTare   15.100\nNet    26.150'],
    ['t', 'Gross 41.250 tonnes\nTare 15.100 tonnes\nUnload Weight 26.150\nDockage 1.5%\nNet 25.758 tonnes'],
  ])('%s: %j', (unit, typed) => {
    const { fields, highlighted, warnings } = readTyped(typed);
    expect(fields).toMatchObject({ grossLbs: 90941, tareLbs: 33290, netLbs: 57651 });
    expect(highlighted).toEqual(expect.arrayContaining(['grossLbs', 'tareLbs', 'netLbs']));
    expect(warnings).toEqual([{ code: 'metric', unit }]);
  });

  test('a ticket in both is read in pounds, and DKG is not kilograms', () => {
    const both = readTyped(
      'Gross  27778 kg   61240 lb\nTare   13658 kg   30110 lb\nNet    14120 kg   31130 lb',
    );
    expect(both.fields).toMatchObject(WEIGHTS);
    for (const dockage of ['DKG', 'CKG']) {
      expect(readTyped(`Gross 61240\nTare 30110\nNet 31130\n${dockage} 0.5`).warnings).toEqual([]);
    }
  });
});
