import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../content/text';
import { IconButton } from '../controls/icon-button';
import { Row } from '../layout/row';
import { useFadeIn } from '../overlays/use-fade-in';
import { createStyles } from '../theme/create-styles';
import { MIN_TOUCH_SIZE, spacing } from '../theme/metrics';
import { AnnotatedPhoto, type AnnotatedImage } from './annotated-photo';
import { useElementSize } from '../layout/use-element-size';
import { ZoomView } from './zoom-view';

interface PhotoPagerProps {
  image: AnnotatedImage;
  index: number;
  count: number;
  onIndexChange: (index: number | null) => void;
}

export function PhotoPager({ image, index, count, onIndexChange }: PhotoPagerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fadeStyle = useFadeIn();
  const insets = useSafeAreaInsets();
  const { width, height, onLayout } = useElementSize();

  function moveIndex(step: number): void {
    onIndexChange(Math.min(count - 1, Math.max(0, index + step)));
  }

  return (
    <Animated.View style={[styles.container, { paddingTop: insets.top, paddingBottom: insets.bottom }, fadeStyle]}>
      <StatusBar style="light" />
      <Row style={styles.bar}>
        <IconButton icon={X} label={t('design.close')} onPress={() => onIndexChange(null)} />
        <Text role="heading" weight="bold" align="center" numberOfLines={2} style={styles.title}>
          {image.label}
        </Text>
      </Row>
      <View onLayout={onLayout} style={styles.viewport}>
        <ZoomView key={index} onSwipe={moveIndex}>
          <AnnotatedPhoto
            image={image}
            style={[styles.photo, { width: Math.min(width, (height * image.width) / image.height) }]}
          />
        </ZoomView>
      </View>
      <Row gap="xxl" justify="center" style={styles.bar}>
        {count > 1 && (
          <>
            <IconButton
              variant="filled"
              icon={ChevronLeft}
              label={t('design.previousPhoto')}
              disabled={index === 0}
              onPress={() => moveIndex(-1)}
            />
            <Text weight="bold" tabular>
              {t('design.photoPosition', { position: index + 1, total: count })}
            </Text>
            <IconButton
              variant="filled"
              icon={ChevronRight}
              label={t('design.nextPhoto')}
              disabled={index === count - 1}
              onPress={() => moveIndex(1)}
            />
          </>
        )}
      </Row>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.black },
  bar: { minHeight: 64, paddingHorizontal: spacing.sm },
  title: { flex: 1, marginRight: MIN_TOUCH_SIZE + spacing.sm },
  viewport: { flex: 1 },
  photo: { alignSelf: 'center', borderRadius: 0 },
}));
