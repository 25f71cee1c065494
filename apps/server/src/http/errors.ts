import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { isDamage, isDiskFull, isOutage } from '../db/faults';
import { StoreFault } from '../files/file-store';
import { ApiError, damaged } from './api-error';

export const errorSchema = z
  .object({
    error: z.looseObject({
      code: z.string(),
      message: z.string(),
      problems: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
    }),
  })
  .meta({ id: 'Error', description: 'Refused or failed' });

const MOST_BYTES_DISCARDED = 2 ** 28;

function invalid(error: FastifyError): ApiError {
  const problems = (error.validation ?? []).map(({ instancePath, message = 'This is not valid.' }) => ({
    field: instancePath.slice(1).replaceAll('/', '.'),
    message,
  }));
  return invalidInput(problems);
}

export function invalidInput(problems: { field: string; message: string }[]): ApiError {
  const shown = problems.slice(0, 50);
  const message = shown.map(({ field, message }) => (field ? `${field}: ${message}` : message)).join(' ');
  return new ApiError(400, 'invalid', message.slice(0, 1000), { problems: shown });
}

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return invalid(error);
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const megabytes = (request.routeOptions.bodyLimit / 2 ** 20).toPrecision(3);
    return new ApiError(413, 'too_large', `That is too large. The limit is ${Number(megabytes)} MB.`);
  }
  if (statusCode === 415) return new ApiError(400, 'invalid', 'This route does not take that Content-Type.');
  if (statusCode >= 400 && statusCode < 500) return new ApiError(400, 'invalid', 'The request is malformed.');

  request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  if (isDiskFull(error)) {
    return new ApiError(
      507,
      'disk_full',
      "The server's disk is full, so nothing was saved. Tell whoever runs it.",
    );
  }
  if (isDamage(error)) return damaged();
  if (error instanceof StoreFault || isOutage(error)) {
    return new ApiError(
      503,
      'unavailable',
      'The server cannot reach its database or its photos. Try again shortly.',
    );
  }
  return new ApiError(500, 'internal', 'Something went wrong on the server.');
}

export function answerError(thrown: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, details } = toApiError(thrown, request);
  // Hanging up on a sender who is still sending can cost them the answer. The rest is thrown away instead.
  if (status === 413 && Number(request.headers['content-length']) <= MOST_BYTES_DISCARDED) {
    void reply.removeHeader('connection');
  }
  if (status === 429) void reply.header('retry-after', details.retryAfterSeconds);
  void reply
    .status(status)
    .type('application/json')
    .send({ error: { ...details, code, message } });
}
