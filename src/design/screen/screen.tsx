import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SurfaceContext, type Surface } from '../layout/surface';
import { useTheme } from '../theme/use-theme';
import { Header, type HeaderProps } from './header';
import { ScrollContext } from './scroll-context';

interface ScreenProps extends Omit<HeaderProps, 'kind'> {
  header: HeaderProps['kind'] | 'none';
  surface?: Surface;
  children?: ReactNode;
}

/** The non-scrolling frame of a route: safe areas, header and keyboard avoidance. */
export function Screen({ header, surface = 'page', children, ...headerProps }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);

  // Android draws edge to edge and does not resize the window, so both platforms need keyboard padding.
  // The keyboard covers the bottom inset, which the offset subtracts.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: colors[surface],
        },
      ]}
    >
      {header !== 'none' && (
        <View style={[styles.header, { borderBottomColor: isScrolled ? colors.outline : colors.transparent }]}>
          <Header kind={header} {...headerProps} />
        </View>
      )}
      <SurfaceContext value={surface}>
        <ScrollContext value={setIsScrolled}>{children}</ScrollContext>
      </SurfaceContext>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { borderBottomWidth: 1 },
});
