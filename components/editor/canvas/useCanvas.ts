import { createContext } from 'react';
import { useProvided } from '@/hooks/useProvided';
import type { NoteCanvas } from './createCanvas';

export const CanvasContext = createContext<NoteCanvas | null>(null);

/** The page that a view lies on. */
export const PageIdContext = createContext('');

export const useCanvas = () => useProvided(CanvasContext);
