import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { useStores } from '@/hooks/useStores';
import type { Reference } from '@/lib/references/reference';

interface Props {
  label: string;
  /** Amber, and not ruled on by the writer. */
  references: readonly Reference[];
  onSettled?(): void;
}

/** Shows only while AI cleanup is on. */
export function AskAi({ label, references, onSettled }: Props) {
  const { cleanupSetup, asking } = useStores();
  const { provider } = useStore(cleanupSetup.settings);
  const { isAsking, ask } = useStore(asking);

  // A late reply must not close a sheet that has since been opened on other ink.
  const whileShown = useRef(onSettled);
  useEffect(() => {
    whileShown.current = onSettled;
    return () => {
      whileShown.current = undefined;
    };
  }, [onSettled]);

  if (!provider) return null;
  return (
    <Button
      label={label}
      busy={isAsking}
      onPress={async () => (await ask(references)) && whileShown.current?.()}
    />
  );
}
