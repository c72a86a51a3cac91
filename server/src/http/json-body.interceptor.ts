import assert from 'node:assert';
import { isUtf8 } from 'node:buffer';
import { promisify } from 'node:util';
import {
  BadRequestException,
  type CallHandler,
  type ExecutionContext,
  HttpStatus,
  Injectable,
  type NestInterceptor,
  PayloadTooLargeException,
} from '@nestjs/common';
import { json, type Request, type Response } from 'express';

const MAX_REQUEST_BYTES = 4 * 1024 * 1024;

const readJson = promisify(
  json({
    limit: MAX_REQUEST_BYTES,
    type: () => true,
    // Decoding would quietly replace damaged bytes.
    verify: (_request, _response, bytes) => assert(isUtf8(bytes)),
  })
);

const tooLarge = () =>
  new PayloadTooLargeException(`A request may hold up to ${MAX_REQUEST_BYTES} bytes.`);

/** Reads a JSON body. Unlike middleware it runs after the guards, so a refusal parses nothing. */
@Injectable()
export class JsonBodyInterceptor implements NestInterceptor {
  async intercept(context: ExecutionContext, next: CallHandler) {
    const http = context.switchToHttp();
    const request = http.getRequest<Request>();
    // The parser would wait for the whole upload before refusing it.
    if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES) throw tooLarge();

    // Its own errors quote the body, so they go no further.
    await readJson(request, http.getResponse<Response>()).catch((error: { status?: number }) => {
      if (error.status === HttpStatus.PAYLOAD_TOO_LARGE) throw tooLarge();
      throw new BadRequestException('The request must be JSON in UTF-8.');
    });
    return next.handle();
  }
}
