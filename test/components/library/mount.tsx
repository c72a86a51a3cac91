import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { StoresContext } from '@/hooks/useStores';

const INSETS = { top: 24, right: 0, bottom: 20, left: 0 };

export const mount = (stores, view, navigation = undefined) =>
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <StoresContext value={stores}>
        <NavigationContainer ref={navigation}>{view}</NavigationContainer>
      </StoresContext>
    </SafeAreaInsetsContext>
  );
