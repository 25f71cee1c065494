import type { Form } from '@grain/ledger';
import { isScaleTicket } from './fields/find-fields';
import { learnForm } from './learning/learn-form';
import { readWithMemory } from './learning/read-with-memory';
import { readPage, type ReadPage } from './papers/read-page';
import { WHOLE_PHOTO, type Corners, type PhotoCropper, type Pixels } from './photo';
import type { ReaderPlatform } from './platform';
import { ReadError } from './read-error';
import { readPicture } from './read-picture';
import type { FarmHints, TicketFields, TicketReader } from './reading';
import { isConvex, turned } from './text/geometry';
import { loadModels, type RunModel } from './text/models';
import { findPaper } from './text/paper-edges';
import { preparePicture, straighten } from './text/picture';
import { PAGE_TIMEOUT_MS, withTimeLimit } from './time-limit';
import { toReading } from './to-reading';

export interface BundledReader<Photo> extends TicketReader<Photo>, PhotoCropper<Photo> {
  /** Loads the models ahead of the first photo. */
  warmUp(): Promise<void>;
  /** The form of a ticket that a person has saved, for `hints.saved`. Null if the photo has nothing new to teach. */
  learn(photo: Photo, saved: TicketFields, hints?: FarmHints): Promise<Form | null>;
  /** The print on a page of any kind, for `readPaper`. */
  readPage(photo: Photo): Promise<ReadPage>;
  /** The same for a scanned page that was drawn out of a PDF. */
  readScan(pixels: Pixels): Promise<ReadPage>;
}

/** Corners dragged across each other enclose nothing, and the whole photo is safer than none. */
function usable(corners: Corners): Corners {
  return isConvex(corners) ? corners : WHOLE_PHOTO;
}

/** Too small or thin to hold a line of print, or to make a thumbnail of. */
function isSliver({ width, height }: Pixels): boolean {
  return Math.min(width, height) < Math.max(32, width / 20, height / 20);
}

async function readWholePage(run: RunModel, pixels: Pixels): Promise<ReadPage> {
  if (isSliver(pixels)) throw new ReadError('bad_photo');
  return readPage(await preparePicture(run, pixels));
}

export function createTicketReader<Photo>(platform: ReaderPlatform<Photo>): BundledReader<Photo> {
  let loading: Promise<RunModel> | undefined;

  function models(): Promise<RunModel> {
    return (loading ??= loadModels(platform).catch((cause: unknown) => {
      // A download that failed with no signal may work next time.
      loading = undefined;
      throw new ReadError('unavailable', cause);
    }));
  }

  /** Runs `work` on a decoded photo within the time limit, and turns every failure into a `ReadError`. */
  function withPixels<T>(
    decode: () => Promise<Pixels>,
    work: (run: RunModel, pixels: Pixels) => Promise<T>,
    signal?: AbortSignal,
    limitMs?: number,
  ): Promise<T> {
    return withTimeLimit(
      async (checkpoint) => {
        const run = await models();
        const pixels = await decode().catch((cause: unknown) => {
          throw new ReadError('bad_photo', cause);
        });
        const runWhileWanted: RunModel = async (name, feeds) => {
          checkpoint();
          return run(name, feeds);
        };
        return work(runWhileWanted, pixels).catch((cause: unknown) => {
          throw cause instanceof ReadError ? cause : new ReadError('unavailable', cause);
        });
      },
      signal,
      limitMs,
    );
  }

  function withPhoto<T>(
    photo: Photo,
    work: (run: RunModel, pixels: Pixels) => Promise<T>,
    signal?: AbortSignal,
  ): Promise<T> {
    return withPixels(() => platform.decodeImage(photo), work, signal);
  }

  return {
    async warmUp() {
      await models();
    },

    read(photo, { hints = {}, crop, allText = false, signal } = {}) {
      return withPhoto(
        photo,
        async (run, pixels) => {
          if (isSliver(pixels)) throw new ReadError('unreadable');
          const picture = await preparePicture(run, pixels);
          const corners = typeof crop === 'object' ? usable(crop) : undefined;
          const attempt = allText
            ? await readPicture(picture, corners, hints, true)
            : await readWithMemory(picture, corners, hints);
          if (!allText && !isScaleTicket(attempt.ticket)) throw new ReadError('unreadable');
          return toReading(attempt, crop ? attempt.corners : WHOLE_PHOTO, { allText, today: hints.today });
        },
        signal,
      );
    },

    learn(photo, saved, hints = {}) {
      return withPhoto(photo, async (run, pixels) =>
        isSliver(pixels) ? null : learnForm(await preparePicture(run, pixels), saved, hints),
      );
    },

    readPage(photo) {
      return withPixels(() => platform.decodeImage(photo), readWholePage, undefined, PAGE_TIMEOUT_MS);
    },

    readScan(pixels) {
      return withPixels(async () => pixels, readWholePage, undefined, PAGE_TIMEOUT_MS);
    },

    findCorners(photo) {
      return withPhoto(photo, async (run, pixels) =>
        isSliver(pixels) ? WHOLE_PHOTO : findPaper(await preparePicture(run, pixels)),
      );
    },

    straighten(photo, corners, quarterTurns) {
      return withPhoto(photo, (run, pixels) =>
        straighten(run, pixels, turned(usable(corners), quarterTurns)),
      );
    },
  };
}
