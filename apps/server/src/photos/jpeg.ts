import type { FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../http/api-error';
import { photoTag } from './photos';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

export function jpegIn(body: unknown): Buffer {
  if (Buffer.isBuffer(body) && JPEG_START.equals(body.subarray(0, 3))) return body;
  throw new ApiError(400, 'invalid', 'A photo must be a JPEG, sent as image/jpeg.');
}

export function etagOf(jpeg: Buffer): string {
  return `"${photoTag(jpeg)}"`;
}

export function sendJpeg(
  { headers }: FastifyRequest,
  reply: FastifyReply,
  jpeg: Buffer | undefined,
): FastifyReply {
  if (!jpeg) throw new ApiError(404, 'no_photo', 'No photo has arrived for this record.');
  const etag = etagOf(jpeg);
  void reply.header('etag', etag);
  return headers['if-none-match']?.includes(etag)
    ? reply.status(304).send()
    : reply.type('image/jpeg').send(jpeg);
}
