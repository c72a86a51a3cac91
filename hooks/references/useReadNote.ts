export function useReadNote(_noteId: string, _visiblePageIds: readonly string[]) {}
