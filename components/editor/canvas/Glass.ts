import type { SkPicture } from '@shopify/react-native-skia';
import { type ComponentType, createContext, type ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Contact, Drag } from '@/lib/stage/contacts';

export interface SurfaceProps {
  /** What to show. The surface may free each picture once the next has come. */
  frame: SharedValue<SkPicture>;
  /** A worklet, to be called on the UI thread. */
  onContacts(contacts: Contact[]): void;
  onWheel(drag: Drag): void;
  /** Laid over the picture. */
  children: ReactNode;
}

/** The one part of the editor that each platform supplies. */
export interface Glass {
  /** Fills its parent, shows the frames and reports contacts. */
  Surface: ComponentType<SurfaceProps>;
  /** Runs a worklet on the thread that gets the contacts. */
  dispatch<Value>(worklet: (value: Value) => void, value: Value): void;
}

export const GlassContext = createContext<Glass | null>(null);
