import { ApiError } from '@combat/contract';
import type { StaffAccessLevel } from '@combat/domain';
import { pickBy } from 'es-toolkit';
import { errorCodes, type FastifyRequest } from 'fastify';
import type { z } from 'zod';

import { createFieldError } from './errors';
import type { Router } from './router';

export interface FileUploadOptions<Params, Query> {
  path: string;
  summary: string;
  access: StaffAccessLevel;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  maxMegabytes: number;
}

/** Registers a POST route whose whole request body is one file, of any content type. */
export function registerFileUpload<Params, Query>(
  { app }: Router,
  { path, summary, access, params, query, maxMegabytes }: FileUploadOptions<Params, Query>,
  handler: (
    content: Buffer,
    request: FastifyRequest<{ Params: Params; Querystring: Query }>,
  ) => Promise<object>,
): void {
  app.register((scope, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, callback) =>
      callback(null, body),
    );
    scope.setErrorHandler((error) => {
      throw error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE
        ? new ApiError(413, 'file_too_large', `file: The limit is ${maxMegabytes} MB`)
        : error;
    });
    scope.post<{ Params: Params; Querystring: Query; Body: Buffer | undefined }>(
      path,
      {
        config: { access },
        schema: pickBy({ summary, params, querystring: query }, Boolean),
        bodyLimit: maxMegabytes * 1024 * 1024,
      },
      (request) => {
        if (!request.body?.length) throw createFieldError('file', 'The file is empty');
        return handler(request.body, request);
      },
    );
    done();
  });
}
