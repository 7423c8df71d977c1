import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from '../../theme/metrics';
import { DARK, LIGHT } from '../../theme/palette';
import { PaletteContext } from '../../theme/themed';
import { Toasts } from '../ui/Toasts';
import { ErrorBoundary } from './ErrorBoundary';

/** The palette, safe areas and toasts, around a column that is centered in a wide window. */
export function AppWindow({ children }: PropsWithChildren) {
  const colors = useColorScheme() === 'dark' ? DARK : LIGHT;
  return (
    <PaletteContext value={colors}>
      <SafeAreaProvider
        initialMetrics={initialWindowMetrics}
        style={{ backgroundColor: colors.panel }}
      >
        <StatusBar style="auto" />
        <View style={[styles.column, { backgroundColor: colors.page }]}>
          <ErrorBoundary>{children}</ErrorBoundary>
        </View>
        <Toasts />
      </SafeAreaProvider>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
