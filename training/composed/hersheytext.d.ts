declare module 'hersheytext' {
  export function getFontData(name: string): {
    type: 'hershey' | 'svg';
    getChar(character: string): { width: number; d: string | null } | null | undefined;
  };
}
