import type { Command, FarmReader, Permission } from '@grain/ledger';
import { z } from 'zod';
import { readFarm } from '../farms/read-farm';
import { writeFarm } from '../farms/write-farm';
import { callerOf } from '../http/access';
import type { App } from '../http/app-type';
import { LIMITS } from '../limits';
import { findRecord, recordParams } from '../records/find-record';
import { photoKeyIn } from '../records/present';
import { accepted } from '../records/refusals';
import type { Services } from '../services';
import { etagOf, jpegIn, sendJpeg } from './jpeg';
import { keepEarliestPicture, originalRoutes } from './originals';
import { storePhoto } from './store-photo';

interface Subject {
  folder: string;
  access: Permission;
  /** Throws if there is no such record. Only the id of one that exists ever becomes a file's name. */
  mayHavePhoto(farm: FarmReader, id: string): Promise<boolean>;
  attach(id: string): Command;
  beforeReplacing?(services: Services, farmId: string, id: string): Promise<void>;
}

const SUBJECTS: Subject[] = [
  {
    folder: 'tickets',
    access: 'member',
    mayHavePhoto: async (farm, id) => (await findRecord(farm, 'tickets', id)).photoKey !== null,
    attach: (id) => ({ name: 'ticket.save', input: { id, isNew: false, changes: { hasPhoto: true } } }),
    beforeReplacing: keepEarliestPicture,
  },
  {
    folder: 'settlements',
    access: 'finance',
    mayHavePhoto: async (farm, id) => (await findRecord(farm, 'checks', id)).photoKey !== null,
    attach: (id) => ({ name: 'check.attachPhoto', input: { id } }),
  },
];

function addSubject(app: App, services: Services, subject: Subject): void {
  const { folder, access, mayHavePhoto, attach, beforeReplacing } = subject;
  const { photos } = services;
  const url = `/farms/:farmId/${folder}/:id/photo`;
  const about = { tags: [folder], params: recordParams };
  const keyOf = ({ farmId, id }: z.infer<typeof recordParams>): string =>
    photoKeyIn(farmId, `${folder}/${id}.jpg`);

  app.put(
    url,
    {
      config: { access },
      bodyLimit: LIMITS.photoBytes,
      schema: {
        ...about,
        summary: 'Store a photo, sent as image/jpeg',
        querystring: z.object({
          resent: z.stringbool().optional().describe('After a restore: leave a photo that replaced this one'),
        }),
        response: { 200: z.object({ photoKey: z.string() }) },
      },
    },
    async (request, reply) => {
      const { params } = request;
      const jpeg = jpegIn(request.body);
      const photoKey = keyOf(params);
      const caller = callerOf(request);
      const isNamed = await readFarm(services, caller, ({ farm }) => mayHavePhoto(farm, params.id));
      if (isNamed) await beforeReplacing?.(services, params.farmId, params.id);
      await storePhoto(services, caller, { key: photoKey, bytes: jpeg, isResent: request.query.resent });
      if (!isNamed) {
        await writeFarm(services, caller, async (write) =>
          accepted(await write.run(attach(params.id), { arrival: 'asked' })),
        );
      }
      return reply.header('etag', etagOf(jpeg)).send({ photoKey });
    },
  );

  app.get(
    url,
    { config: { access }, schema: { ...about, summary: 'The photo, as image/jpeg' } },
    async (request, reply) => {
      const { params } = request;
      const isExpected = await readFarm(services, callerOf(request), ({ farm }) =>
        mayHavePhoto(farm, params.id),
      );
      return sendJpeg(request, reply, isExpected ? await photos.read(keyOf(params)) : undefined);
    },
  );
}

export function photoRoutes(app: App, services: Services): void {
  // A photo is judged by its bytes, whatever type its sender claims.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
  for (const subject of SUBJECTS) addSubject(app, services, subject);
  originalRoutes(app, services);
}
