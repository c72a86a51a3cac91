import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useStore } from 'zustand';
import { PdfProgress } from '@/components/exports/PdfProgress';
import { Notices } from '@/components/shell/Notices';
import { Stopped } from '@/components/shell/Stopped';
import { SyncQuestion } from '@/components/sync/SyncQuestion';
import { NoticeHost } from '@/components/ui/Overlay';
import { useStores } from '@/hooks/useStores';
import { fonts } from '@/theme/type';
import { Navigator } from './Navigator';

function Crashed({ error, resetErrorBoundary }: FallbackProps) {
  return <Stopped reason="crashed" cause={String(error)} onRetry={resetErrorBoundary} />;
}

export function Root() {
  const { status, cause, retry } = useStore(useStores().startup);
  const [fontsLoaded, fontError] = useFonts(fonts);
  const loading = status === 'opening' || !(fontsLoaded || fontError);

  useEffect(() => {
    if (!loading) hideSplash();
  }, [loading]);

  if (loading) return null;
  if (status !== 'ready') return <Stopped reason={status} cause={cause} onRetry={retry} />;
  return (
    <NoticeHost notices={<Notices />}>
      <StatusBar />
      <ErrorBoundary FallbackComponent={Crashed}>
        <Navigator />
        <PdfProgress />
        <SyncQuestion />
      </ErrorBoundary>
    </NoticeHost>
  );
}
