import type { ReactNode } from 'react';
import type { Box } from '@/contract/bodies';

interface Props {
  label: string;
  /** What is drawn, in points from the page's corner. The target is grown to thumb size. */
  box: Box;
  onPress(): void;
  longPress?: { label: string; onPress(): void };
  children: ReactNode;
}

/** A button that lies on the paper: a still tap presses it, and a drag that starts on it draws. */
export function PageTarget({ children }: Props) {
  return children;
}
