import { type ArgumentsHost, Catch, Logger, ServiceUnavailableException } from '@nestjs/common';
import { BaseExceptionFilter } from '@nestjs/core';
import type { Response } from 'express';
import { Outage } from '../outage';

const RETRY_AFTER_SECONDS = 5;

/** Logs an outage's cause, and tells the client only to try again. */
@Catch(Outage)
export class OutageFilter extends BaseExceptionFilter {
  private readonly logger = new Logger(Outage.name);

  override catch(outage: Outage, host: ArgumentsHost) {
    this.logger.error(outage.message);
    host.switchToHttp().getResponse<Response>().setHeader('Retry-After', RETRY_AFTER_SECONDS);
    super.catch(new ServiceUnavailableException('Sync is unavailable. Try again soon.'), host);
  }
}
