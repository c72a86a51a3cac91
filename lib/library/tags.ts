import { v5 as uuidFromName } from 'uuid';
import type { Body } from '@/contract/bodies';
import { foldCase, tidyText } from './text';

export interface Tag extends Body<'tag'> {
  id: string;
}

/** Stored with each tag, so they are mid-tones that show on both themes. */
export const TAG_COLORS = [
  { name: 'green', color: '#3F9168' },
  { name: 'teal', color: '#2B8E9B' },
  { name: 'blue', color: '#4A82D0' },
  { name: 'purple', color: '#9370CF' },
  { name: 'pink', color: '#C9609B' },
  { name: 'red', color: '#D45C51' },
  { name: 'brown', color: '#A3795A' },
] as const;

const TAG_NAMESPACE = '6f1d3c0e-8b57-4a92-9d41-2c7e5a0b93f6';

/** The same on every tablet and in any case, so that tags made apart become one. */
export const tagIdOf = (name: string) => uuidFromName(foldCase(tidyText(name)), TAG_NAMESPACE);

/** A new tag, in a colour that follows from its name. */
export function tagNamed(name: string): Tag {
  const id = tagIdOf(name);
  const { color } = TAG_COLORS[Number.parseInt(id.slice(0, 4), 16) % TAG_COLORS.length];
  return { id, name: tidyText(name), color };
}

/** The colour that the fewest of `tags` have. */
export function rarestColor(tags: readonly Tag[]): string {
  const uses = TAG_COLORS.map(({ color }) => tags.filter((tag) => tag.color === color).length);
  return TAG_COLORS[uses.indexOf(Math.min(...uses))].color;
}

/** Stands for a tag's id where the list is not filtered. */
export const ALL_NOTES = '';

const alphabet = new Intl.Collator();

export const sortTags = (tags: readonly Tag[]) =>
  [...tags].sort((a, b) => alphabet.compare(a.name, b.name));

/** The tags whose names hold `typed`, those that start with it first. */
export function matchTags(tags: readonly Tag[], typed: string): Tag[] {
  const wanted = foldCase(tidyText(typed));
  const placeIn = ({ name }: Tag) => foldCase(name).indexOf(wanted);
  return [...tags.filter((tag) => placeIn(tag) === 0), ...tags.filter((tag) => placeIn(tag) > 0)];
}

/** In the order of `ids`. A tag that has not arrived from another tablet yet is left out. */
export const tagsWithIds = (tags: readonly Tag[], ids: readonly string[]) =>
  [...new Set(ids)].flatMap((id) => tags.filter((tag) => tag.id === id));
