import { useEffect, useState } from 'react';

import { type KeptTexts, readPreference, writePreference } from './preferences';
import { useFarm } from './use-farm';

/** Texts that this device remembers for one person on one farm, to save typing them again. */
export function useKept(name: 'hauls' | 'accounts'): [KeptTexts, (texts: KeptTexts) => void] {
  const { farm, member } = useFarm();
  const key = `kept/${farm.id}/${member.id}/${name}` as const;
  const [texts, setTexts] = useState<KeptTexts>({});
  useEffect(() => {
    void readPreference(key).then((kept) => setTexts((typed) => ({ ...kept, ...typed })));
  }, [key]);
  function keep(typed: KeptTexts): void {
    setTexts(typed);
    void writePreference(key, typed);
  }
  return [texts, keep];
}
