import {
  Body,
  Controller,
  Delete,
  Get,
  Header,
  HttpCode,
  HttpStatus,
  Post,
  Query,
  UseGuards,
  UseInterceptors,
} from '@nestjs/common';
import {
  type PullQuery,
  type PushRequest,
  pullQuerySchema,
  pushRequestSchema,
} from '@/contract/sync';
import { Account, AuthGuard } from '../auth/auth.guard';
import { RateLimitGuard } from '../auth/rate-limit.guard';
import { JsonBodyInterceptor } from '../http/json-body.interceptor';
import { ZodPipe } from '../http/zod.pipe';
import { SyncService } from './sync.service';

@Controller('sync')
@UseGuards(AuthGuard, RateLimitGuard)
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Post('push')
  @HttpCode(HttpStatus.OK)
  @UseInterceptors(JsonBodyInterceptor)
  push(@Account() account: string, @Body(new ZodPipe(pushRequestSchema)) request: PushRequest) {
    return this.sync.push(account, request);
  }

  @Get('pull')
  @Header('Cache-Control', 'no-store')
  pull(@Account() account: string, @Query(new ZodPipe(pullQuerySchema)) query: PullQuery) {
    return this.sync.pull(account, query);
  }

  @Delete('account')
  @HttpCode(HttpStatus.NO_CONTENT)
  erase(@Account() account: string) {
    return this.sync.erase(account);
  }
}
