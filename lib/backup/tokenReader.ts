import { JSONParser, TokenizerError, TokenParserError, TokenType } from '@streamparser/json';
import { MAX_ITEM_LENGTH, MAX_NESTING } from '@/contract/backup';
import { InvalidBackup } from './InvalidBackup';

/** An item lies within the document and one of its arrays. */
export const ITEM_DEPTH = 2;

/** Hears of a JSON object's members as they are read. */
export interface DocumentListener {
  /** A member that is neither an array nor an object. */
  field?(key: string, value: unknown): void;
  /** An array begins. */
  list?(key: string): void;
  item(key: string, value: unknown): void;
}

/** Reads a JSON object token by token, holding no more than one item of its arrays at a time. */
export function createTokenReader(listener: DocumentListener) {
  const parser = new JSONParser({ paths: ['$.*.*'], keepStack: false });
  let begun = false;
  let depth = 0;
  let key = '';
  let inList = false;
  let lastToken: TokenType | undefined;
  let tokenCount = 0;
  let itemLength = 0;

  parser.onToken = ({ token, value }) => {
    if (!begun && token !== TokenType.LEFT_BRACE) throw new InvalidBackup({ code: 'foreign' });
    begun = true;
    const opens = token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET;
    if (depth === 1 && lastToken === TokenType.COLON) {
      inList = token === TokenType.LEFT_BRACKET;
      if (inList) listener.list?.(key);
      else if (!opens) listener.field?.(key, value);
    } else if (depth === 1 && token === TokenType.STRING) key = String(value);

    if (opens && ++depth > MAX_NESTING) throw new InvalidBackup({ code: 'tooDeep' });
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth--;
    if (depth <= ITEM_DEPTH) itemLength = 0;
    lastToken = token;
    tokenCount++;
  };
  parser.onValue = ({ value }) => inList && listener.item(key, value);

  function parse(text: string) {
    try {
      parser.write(text);
    } catch (error) {
      if (!(error instanceof TokenizerError || error instanceof TokenParserError)) throw error;
      throw new InvalidBackup({ code: begun ? 'malformed' : 'foreign' });
    }
  }

  return {
    /** If the text ends with the comma between two items, returns their array's key. */
    write(text: string): string | null {
      itemLength += text.length;
      if (itemLength > MAX_ITEM_LENGTH) throw new InvalidBackup({ code: 'itemTooLong' });
      // The last character goes in alone, to tell a comma token from a comma inside a string.
      parse(text.slice(0, -1));
      const before = tokenCount;
      parse(text.slice(-1));
      const atComma = tokenCount > before && lastToken === TokenType.COMMA;
      return atComma && inList && depth === ITEM_DEPTH ? key : null;
    },

    end() {
      if (!parser.isEnded) throw new InvalidBackup({ code: begun ? 'cutOff' : 'empty' });
    },
  };
}
