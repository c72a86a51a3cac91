import { useStore } from 'zustand';
import { useStores } from '@/hooks/useStores';
import { Correction } from './Correction';

/** Shows the Correction sheet whenever a chip or the lasso asks for it. */
export function CorrectionSheet() {
  const { subject, close } = useStore(useStores().correction);
  return subject && <Correction key={subject.strokeIds[0]} subject={subject} onClose={close} />;
}
