import type { Body } from '@/contract/bodies';

export interface Note extends Body<'note'> {
  id: string;
}

export interface Page extends Body<'page'> {
  id: string;
}
