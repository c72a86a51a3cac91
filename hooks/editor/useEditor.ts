import { createContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Editor } from '@/stores/editor';
import type { EditorState } from '@/stores/editor/state';
import { useProvided } from '../useProvided';

export const EditorContext = createContext<Editor | null>(null);

export const useEditor = () => useProvided(EditorContext);

export function useEditorState<Slice>(select: (state: EditorState) => Slice): Slice {
  return useStore(useEditor().state, useShallow(select));
}
