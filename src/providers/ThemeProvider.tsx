import type {ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import type {Theme} from '../styles/theme';

export function ThemeProvider({
  theme,
  children,
}: {
  theme: Theme;
  children: ReactNode;
}): ReactNode {
  return (
    <PaperProvider theme={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <View style={[styles.fill, {backgroundColor: theme.colors.background}]}>
        {children}
      </View>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
