import {
  type CanActivate,
  type ExecutionContext,
  HttpException,
  HttpStatus,
  Injectable,
} from '@nestjs/common';
import type { Response } from 'express';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { Config } from '../config';
import type { SignedRequest } from './auth.guard';

/** Counts by account rather than by address, which a whole congregation may share. */
@Injectable()
export class RateLimitGuard implements CanActivate {
  private readonly limiter: RateLimiterMemory;

  constructor(private readonly config: Config) {
    this.limiter = new RateLimiterMemory({ points: config.requestsPerMinute, duration: 60 });
  }

  async canActivate(context: ExecutionContext) {
    const http = context.switchToHttp();
    const { account } = http.getRequest<SignedRequest>();
    await this.limiter.consume(account).catch(({ msBeforeNext }: RateLimiterRes) => {
      http.getResponse<Response>().setHeader('Retry-After', Math.ceil(msBeforeNext / 1000));
      throw new HttpException(
        `An account may make ${this.config.requestsPerMinute} requests a minute.`,
        HttpStatus.TOO_MANY_REQUESTS
      );
    });
    return true;
  }
}
