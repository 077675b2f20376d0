import { API_ERROR_STATUS, type ApiErrorCode, codeOfIssues } from '@/contract/api';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import { DatabaseUnavailable } from '../db/database';
import { Refusal } from '../refusal';

type Failure = Error & Pick<FastifyError, 'statusCode' | 'validation'>;

function codeOf(error: Failure): ApiErrorCode {
  const { validation, statusCode = 500 } = error;
  if (error instanceof Refusal) return error.code;
  if (error instanceof DatabaseUnavailable) return 'unavailable';
  if (validation) return codeOfIssues(validation);
  if (statusCode === 413) return 'too_large';
  if (statusCode === 415) return 'unsupported_media_type';
  return statusCode < 500 ? 'invalid_request' : 'internal';
}

export function sendError(error: Failure, request: FastifyRequest, reply: FastifyReply): void {
  const code = codeOf(error);
  const status = API_ERROR_STATUS[code];
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (error instanceof Refusal && error.retryAfterSeconds) {
    reply.header('retry-after', error.retryAfterSeconds);
  }
  reply.code(status).send({ error: code });
}

/** Answers what Node could not read as HTTP, for which there is no request or reply. */
export function refuseUnreadable(error: ConnectionError, socket: Socket): void {
  const code = error.code === 'HPE_HEADER_OVERFLOW' ? 'too_large' : 'invalid_request';
  const status = API_ERROR_STATUS[code];
  const body = JSON.stringify({ error: code });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
  ];
  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}
