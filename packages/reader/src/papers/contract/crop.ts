import { plainCropName } from '@grain/ledger';
import { asRead, doubted, type Found, MISSING } from '../found';
import { commonest, type Word } from '../words';
import type { Terms } from './terms';

const TICK = /^[[(]?[x✓✔✗✘☒☑■●][\])]?$|^[[(][x✓✔][\])]/i;

function cropOf(text: string): string | undefined {
  const words =
    text
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replace(/(yellow|white)(?=[a-z])/i, '$1 ')
      .match(/[a-z]{2,}/gi) ?? [];
  const crop = [words.join(' '), ...words].map(plainCropName).find(Boolean)?.toLowerCase();
  return crop === 'milo' ? 'sorghum' : crop;
}

/** The crop that the paper names, or the one that is ticked where it lists several. */
export function findCrop(terms: Terms, buyer: Word | undefined): Found<string> {
  const named = terms.rows.flatMap((row) =>
    row.flatMap((word, at) => {
      const isBuyer = buyer && word.page === buyer.page && Math.abs(word.y - buyer.y) < word.height / 2;
      const crop = isBuyer ? undefined : cropOf(word.text);
      const isTicked = [word, row[at - 1], row[at - 2]].some(
        (near, back) => near && TICK.test(near.text) && (back < 2 || !cropOf(row[at - 1]!.text)),
      );
      return crop ? [{ ...asRead(crop, word), row, isTicked }] : [];
    }),
  );
  const ticked = named.filter(({ isTicked }) => isTicked);
  const isList = named.some((one) =>
    named.some((other) => other.row === one.row && other.value !== one.value),
  );
  const labelled = terms.labels.first([/commodity|(kindof)?grain(type)?|crop|product/], cropOf);
  if (ticked.length === 1) return ticked[0]!;
  if (labelled.value && !isList) return labelled;
  const usual = commonest(named.map(({ value }) => value));
  const found = named.find(({ value }) => value === usual);
  if (!found) return MISSING;
  return named.every(({ value }) => value === usual)
    ? found
    : doubted(found, 'The paper names more than one crop');
}
