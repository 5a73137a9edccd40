import { LIMITS } from '@pit/core/limits';
import { Refusal } from '@pit/core/refusal';
import type { Request, RequestHandler } from 'express';
import multer, { MulterError } from 'multer';

const noFile = (name: string) =>
  new Refusal('invalid', `${name}: must be one file in a multipart form`);

const notAForm = () =>
  new Refusal(
    'invalid',
    'request: its Content-Type says multipart form, but the body is not one, or was cut off',
  );

/** Reads a multipart form with one file, which is held in memory alone. */
export function readUpload(
  name: string,
  { fileSize = LIMITS.uploadBytes, fieldSize = 200 } = {},
): RequestHandler {
  const read = multer({
    storage: multer.memoryStorage(),
    limits: { fileSize, fieldSize, files: 1, fields: 4 },
  }).single(name);
  return (request, response, next) =>
    read(request, response, (error: unknown) => {
      if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
        const limit = `${fileSize / 2 ** 20} MB`;
        next(new Refusal('too_large', `That file is larger than ${limit}.`));
      } else if (error && !(error instanceof MulterError)) {
        next(notAForm());
      } else {
        next(error || !request.file ? noFile(name) : undefined);
      }
    });
}

/** The bytes that `readUpload` has read. */
export const uploadOf = (request: Request): Buffer =>
  request.file?.buffer ?? Buffer.alloc(0);
