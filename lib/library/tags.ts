import { v5 as uuidFromName } from 'uuid';
import type { Body } from '@/contract/bodies';
import { foldCase, tidyText } from './text';

export interface Tag extends Body<'tag'> {
  id: string;
}

/** Stored with each tag, so they are mid-tones that show on both themes. */
export const TAG_COLORS = {
  green: '#3F9168',
  teal: '#2B8E9B',
  blue: '#4A82D0',
  purple: '#9370CF',
  pink: '#C9609B',
  red: '#D45C51',
  brown: '#A3795A',
};

const TAG_NAMESPACE = '6f1d3c0e-8b57-4a92-9d41-2c7e5a0b93f6';

/** The same on every tablet and in any case, so that tags made apart become one. */
export const tagIdOf = (name: string) => uuidFromName(foldCase(tidyText(name)), TAG_NAMESPACE);

/** A new tag. Its colour follows from its name, so tablets that each make it agree. */
export function tagNamed(name: string): Tag {
  const id = tagIdOf(name);
  const colors = Object.values(TAG_COLORS);
  const color = colors[Number.parseInt(id.slice(0, 4), 16) % colors.length];
  return { id, name: tidyText(name), color };
}
