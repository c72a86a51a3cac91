import {
  type CanActivate,
  createParamDecorator,
  type ExecutionContext,
  Injectable,
  UnauthorizedException,
} from '@nestjs/common';
import type { Request, Response } from 'express';
import { TokenService } from './token.service';

export interface SignedRequest extends Request {
  account: string;
}

/** The account that `AuthGuard` found. */
export const Account = createParamDecorator(
  (_data: unknown, context) => context.switchToHttp().getRequest<SignedRequest>().account
);

@Injectable()
export class AuthGuard implements CanActivate {
  constructor(private readonly tokens: TokenService) {}

  async canActivate(context: ExecutionContext) {
    const http = context.switchToHttp();
    const request = http.getRequest<SignedRequest>();
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const account = token && (await this.tokens.findAccount(token));
    if (!account) {
      http.getResponse<Response>().setHeader('WWW-Authenticate', 'Bearer');
      throw new UnauthorizedException('Send a valid ID token as a bearer token.');
    }
    request.account = account;
    return true;
  }
}
