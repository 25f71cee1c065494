import { countOf } from '@grain/ledger';
import type { PhotoStore } from '@grain/sync';
import { fromByteArray } from 'base64-js';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { fileName } from '@/features/export';
import { request, useFarm, useToday } from '@/features/session';
import { onBrowserPrint, printPage, sharePdf } from '@/platform/print';
import { confirm } from '@/ui';

import { pageHtml } from './page-html';
import type { Report } from './report';

/** Undefined if some are not to be had and the person would rather wait for them. */
async function photosFor(
  { exhibits = [] }: Report,
  store: PhotoStore,
): Promise<Map<string, string> | undefined> {
  const ticketIds = new Set(exhibits.flatMap(({ photoOf }) => photoOf ?? []));
  const photos = new Map<string, string>();
  for (const id of ticketIds) {
    const jpeg = await store.load({ kind: 'ticket', id }).catch(() => null);
    if (jpeg) photos.set(id, fromByteArray(jpeg));
  }
  if (photos.size === ticketIds.size) return photos;
  const without = await confirm({
    title: `${countOf(ticketIds.size - photos.size, 'photo')} missing`,
    message: 'A photo taken on another phone needs a signal, there and here.',
    yes: 'Go on without',
  });
  return without ? photos : undefined;
}

interface Printing {
  busy: boolean;
  print: () => Promise<void>;
  /** On phones only. */
  share?: () => Promise<void>;
}

export function usePrint(report: Report | undefined): Printing {
  const { farm, photos: store } = useFarm();
  const today = useToday();
  const [busy, setBusy] = useState(false);

  // The browser does not wait, so there is no time to fetch photos.
  useFocusEffect(
    useCallback(
      () =>
        report && onBrowserPrint(() => pageHtml(report, { farmName: farm.name, today, photos: new Map() })),
      [report, farm.name, today],
    ),
  );

  async function send(deliver: (html: string, name: string) => Promise<void>): Promise<void> {
    if (!report) return;
    setBusy(true);
    await request(async () => {
      const photos = await photosFor(report, store);
      const name = fileName([farm.name, report.title, today], 'pdf');
      if (photos) await deliver(pageHtml(report, { farmName: farm.name, today, photos }), name);
    });
    setBusy(false);
  }

  const share = sharePdf;
  return { busy, print: () => send(printPage), share: share && (() => send(share)) };
}
