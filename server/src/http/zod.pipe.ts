import { BadRequestException, type PipeTransform } from '@nestjs/common';
import type { ZodError, ZodType } from 'zod';

/** The first fault in one line, such as "since: Invalid ISO datetime". */
export function describeFault({ issues: [{ path, message }] }: ZodError) {
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}

export class ZodPipe<Value> implements PipeTransform<unknown, Value> {
  constructor(private readonly schema: ZodType<Value>) {}

  transform(input: unknown) {
    const result = this.schema.safeParse(input);
    if (!result.success) throw new BadRequestException(describeFault(result.error));
    return result.data;
  }
}
