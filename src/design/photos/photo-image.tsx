import { Image, type ImageSource } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { durationMs } from '../theme/metrics';

/** Compares `source` by value, because expo-image reloads an equal source whose identity has changed. */
export const PhotoImage = memo(
  function PhotoImage({ source }: { source: ImageSource }): ReactElement {
    return (
      <Image
        accessibilityIgnoresInvertColors
        alt=""
        source={source}
        cachePolicy="memory"
        contentFit="cover"
        transition={durationMs.fade}
        style={styles.image}
      />
    );
  },
  (previous, next) => JSON.stringify(previous.source) === JSON.stringify(next.source),
);

const styles = StyleSheet.create({
  image: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
