import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import type { Bucket } from '../settings';
import { StoreFault, type FileStore, type StoredFile } from './file-store';

const SILENCE_MS = 10_000;

function connect({ endpoint, region, accessKeyId, secretAccessKey }: Bucket): S3 {
  // It warns that later releases of the SDK drop Node 20. package.json pins one that does not.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  return new S3({
    // With any of these four left out, the SDK may go looking for it at a cloud's metadata address.
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    // What every S3-compatible server understands. Content-MD5 guards each write instead.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    maxAttempts: 2,
    requestHandler: { connectionTimeout: SILENCE_MS, socketTimeout: SILENCE_MS },
  });
}

export function bucketStore(bucket: Bucket): FileStore {
  const client = connect(bucket);
  const { name: Bucket, prefix } = bucket;
  const name = `s3://${Bucket}/${prefix}`.slice(0, -1);
  const at = (key: string): { Bucket: string; Key: string } => ({ Bucket, Key: prefix + key });
  const open = async (key: string): Promise<Readable> => (await client.getObject(at(key))).Body as Readable;
  const fail = (cause: unknown): never => {
    throw new StoreFault(name, cause);
  };

  async function* list(folder: string, Delimiter?: string): AsyncIterable<StoredFile> {
    try {
      for await (const page of paginateListObjectsV2(
        { client },
        { Bucket, Prefix: prefix + folder, Delimiter },
      )) {
        for (const { Key = '', Size = 0, ETag, LastModified } of page.Contents ?? []) {
          yield { key: Key.slice(prefix.length), size: Size, stamp: `${ETag}-${LastModified?.getTime()}` };
        }
      }
    } catch (error) {
      fail(error);
    }
  }

  return {
    name,
    read: (key) =>
      open(key)
        .then(buffer)
        .catch((error: unknown) => (error instanceof NoSuchKey ? undefined : fail(error))),
    async write(key, Body) {
      const ContentMD5 = createHash('md5').update(Body).digest('base64');
      await client.putObject({ ...at(key), Body, ContentMD5 }).catch(fail);
    },
    async upload(key, path) {
      await new Upload({ client, params: { ...at(key), Body: createReadStream(path) } }).done().catch(fail);
    },
    download: (key, path) =>
      open(key)
        .then((bytes) => pipeline(bytes, createWriteStream(path, { mode: 0o600 })))
        .catch(fail),
    async remove(key) {
      await client.deleteObject(at(key)).catch(fail);
    },
    list: (folder) => list(`${folder}/`),
    async names() {
      const names: string[] = [];
      for await (const { key } of list('', '/')) names.push(key);
      return names;
    },
  };
}
