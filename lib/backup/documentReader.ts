import { MAX_NESTING } from '@/contract/backup';
import { InvalidBackup } from './InvalidBackup';
import { createTokenReader, type DocumentListener, ITEM_DEPTH } from './tokenReader';

/** How much text may wait for the start of the next item. */
const LOOKAHEAD = 512 * 1024;

const UP_TO_FIRST_KEY = /\s*\{\s*"[^"]*"/y;
const POSSIBLE_ITEM_END = /\}\s*,/g;

function nestsWithin(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return levels > 0 && Object.values(value).every((inner) => nestsWithin(inner, levels - 1));
}

/** Null unless the text is whole items, with commas between them. */
function parseItems(text: string): unknown[] | null {
  try {
    const items = JSON.parse(`[${text}]`);
    return nestsWithin(items, MAX_NESTING - ITEM_DEPTH + 1) ? items : null;
  } catch {
    return null;
  }
}

/**
 * Reads a JSON object of any size from its bytes.
 *
 * Without a JIT, `JSON.parse` is many times faster than a tokenizer. The items of an array nearly
 * always begin alike, so the next such beginning is taken for the end of this item, and
 * `JSON.parse` proves the guess. Wherever the guess fails, the tokenizer reads on.
 */
export function createDocumentReader(listener: DocumentListener) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const tokens = createTokenReader(listener);
  let unread = '';
  /** Set while `unread` begins with an item of this array. */
  let list: string | null = null;

  function decode(bytes?: Uint8Array) {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      throw new InvalidBackup({ code: 'notUtf8' });
    }
  }

  function read(lookahead: number) {
    let at = 0;
    while (at < unread.length) {
      const pattern = list === null ? POSSIBLE_ITEM_END : UP_TO_FIRST_KEY;
      pattern.lastIndex = at;
      const found = pattern.exec(unread);
      let end = unread.length;
      if (list === null) {
        if (found) end = pattern.lastIndex;
        list = tokens.write(unread.slice(at, end));
      } else {
        const comma = found ? unread.indexOf(`,${found[0]}`, at) : -1;
        if (comma >= 0) end = comma + 1;
        else if (end - at < lookahead) break;
        const items = comma >= 0 && parseItems(unread.slice(at, comma));
        if (items) for (const item of items) listener.item(list, item);
        else list = tokens.write(unread.slice(at, end));
      }
      at = end;
    }
    unread = unread.slice(at);
  }

  return {
    write(bytes: Uint8Array) {
      unread += decode(bytes);
      read(LOOKAHEAD);
    },
    end() {
      read(0);
      tokens.end();
      decode();
    },
  };
}
