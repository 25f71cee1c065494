import { FIRST_ORIGINAL, input, originalKey } from '@grain/ledger';
import { z } from 'zod';
import { readFarm } from '../farms/read-farm';
import { callerOf } from '../http/access';
import type { App } from '../http/app-type';
import { LIMITS } from '../limits';
import { findRecord, recordParams } from '../records/find-record';
import { photoKeyIn } from '../records/present';
import type { Services } from '../services';
import { etagOf, jpegIn, sendJpeg } from './jpeg';
import { storePhoto } from './store-photo';

/** No original can have this id. */
const EARLIEST = 'first.shown';

/**
 * A ticket from a script or from format 1 has a picture and no original. Before that picture is replaced it is
 * set aside, to stand in for the first one.
 */
export async function keepEarliestPicture(
  { photos }: Services,
  farmId: string,
  ticketId: string,
): Promise<void> {
  const keyOf = (originalId: string): string => photoKeyIn(farmId, originalKey(ticketId, originalId));
  const picture = await photos.read(photoKeyIn(farmId, `tickets/${ticketId}.jpg`));
  if (!picture || (await photos.read(keyOf(FIRST_ORIGINAL))) || (await photos.read(keyOf(EARLIEST)))) return;
  await photos.write(keyOf(EARLIEST), picture);
}

export function originalRoutes(app: App, services: Services): void {
  const { photos } = services;
  const url = '/farms/:farmId/tickets/:id/originals/:originalId';
  const about = { tags: ['tickets'], params: recordParams.extend({ originalId: input.id }) };

  app.put(
    url,
    {
      config: { access: 'member' },
      bodyLimit: LIMITS.photoBytes,
      schema: {
        ...about,
        summary: 'Store a photo as it was taken, sent as image/jpeg. One that is stored is never replaced',
        response: { 200: z.object({ photoKey: z.string() }) },
      },
    },
    async (request, reply) => {
      const { farmId, id, originalId } = request.params;
      const [caller, bytes] = [callerOf(request), jpegIn(request.body)];
      await readFarm(services, caller, ({ farm }) => findRecord(farm, 'tickets', id));
      const key = photoKeyIn(farmId, originalKey(id, originalId));
      if (!(await photos.read(key))) await storePhoto(services, caller, { key, bytes });
      return reply.header('etag', etagOf(bytes)).send({ photoKey: key });
    },
  );

  app.get(
    url,
    { config: { access: 'member' }, schema: { ...about, summary: 'A photo as it was taken, as image/jpeg' } },
    async (request, reply) => {
      const { farmId, id, originalId } = request.params;
      const { photoKey } = await readFarm(services, callerOf(request), ({ farm }) =>
        findRecord(farm, 'tickets', id),
      );
      const standIns = originalId === FIRST_ORIGINAL && photoKey ? [originalKey(id, EARLIEST), photoKey] : [];
      let jpeg: Buffer | undefined;
      for (const key of [originalKey(id, originalId), ...standIns])
        jpeg ??= await photos.read(photoKeyIn(farmId, key));
      return sendJpeg(request, reply, jpeg);
    },
  );
}
