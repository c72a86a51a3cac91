import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { BookCode } from '@/contract/passage';
import type { InkSpot } from '@/stores/core/spotlight';
import { useStores } from './useStores';

export type Routes = {
  Notes: undefined;
  Editor: { noteId: string };
  Search: undefined;
  ScriptureIndex: { book?: BookCode; chapter?: number } | undefined;
  Backup: undefined;
  Trash: undefined;
  Settings: undefined;
  About: undefined;
};

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<Routes>>();

export const useRouteParams = <Name extends keyof Routes>() =>
  useRoute<RouteProp<Routes, Name>>().params as Routes[Name];

/** Opens a note where it was left, or at the given ink. */
export function useOpenNote() {
  const navigation = useAppNavigation();
  const { spotlight } = useStores();
  return useCallback(
    (noteId: string, at?: Omit<InkSpot, 'noteId'>) => {
      spotlight.setState({ spot: at ? { ...at, noteId } : null });
      const top = navigation.getState().routes.at(-1);
      // From one note to another, Back returns to the first.
      const fromAnother = top?.params && 'noteId' in top.params && top.params.noteId !== noteId;
      if (fromAnother) navigation.push('Editor', { noteId });
      else navigation.navigate('Editor', { noteId });
    },
    [navigation, spotlight]
  );
}
