import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { SyncStatus } from '@/stores/sync/status';

const OFF = { state: 'off', glyph: CloudOff, tone: 'muted' } as const;
const ERROR = { state: 'error', glyph: CloudAlert, tone: 'danger' } as const;

export const LOOKS = {
  synced: { state: 'synced', glyph: CloudCheck, tone: 'text' },
  syncing: { state: 'syncing', glyph: CloudSync, tone: 'accent' },
  unreachable: { state: 'offline', glyph: WifiOff, tone: 'text' },
  server: ERROR,
  storage: ERROR,
  rejected: ERROR,
  off: OFF,
  'other-account': OFF,
  erased: OFF,
} as const satisfies Record<SyncStatus, object>;
