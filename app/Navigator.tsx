import { DefaultTheme, type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Routes } from '@/hooks/navigation';
import { t } from '@/locales';
import { useColors, useIsDark } from '@/theme/recipes';
import { AboutScreen } from './AboutScreen';
import { BackupScreen } from './BackupScreen';
import { EditorScreen } from './EditorScreen';
import { NotesScreen } from './NotesScreen';
import { ScriptureIndexScreen } from './ScriptureIndexScreen';
import { SearchScreen } from './SearchScreen';
import { SettingsScreen } from './SettingsScreen';
import { TrashScreen } from './TrashScreen';

const Stack = createNativeStackNavigator<Routes>();

const linking: LinkingOptions<Routes> = {
  prefixes: ['jotandtittle://'],
  config: {
    initialRouteName: 'Notes',
    screens: {
      Notes: '',
      Editor: 'note/:noteId',
      Search: 'search',
      ScriptureIndex: { path: 'scripture/:book?/:chapter?', parse: { chapter: Number } },
      Backup: 'backup',
      Trash: 'trash',
      Settings: 'settings',
      About: 'about',
    },
  },
};

export function Navigator() {
  const { background } = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useIsDark(),
    colors: { ...DefaultTheme.colors, background },
  };
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => t('app.name') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Notes" component={NotesScreen} />
        <Stack.Screen
          name="Editor"
          component={EditorScreen}
          // A stroke drawn rightwards must not swipe the note away.
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="ScriptureIndex" component={ScriptureIndexScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Trash" component={TrashScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
