import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, spacing, useElementSize, type PhotoProps } from '@/design';
import { useServices } from '@/services';
import type { LocalPhoto } from '@/services/photo-processor';

import { CameraControls } from './camera-controls';
import { CameraNotice } from './camera-notice';
import { CaptureErrorBanner } from './capture-error-banner';
import { OpacitySlider } from './opacity-slider';
import { ReferenceOverlay } from './reference-overlay';
import { ReferenceThumbnail } from './reference-thumbnail';
import { ShotCaption, type ShotCaptionProps } from './shot-caption';
import { ShutterButton } from './shutter-button';
import { useShutter } from './use-shutter';
import { getViewfinderLayout, isLandscape, type Size } from './viewfinder-layout';

const DEFAULT_OVERLAY_OPACITY = 0.35;

export interface ShotProps extends ShotCaptionProps {
  /** Drawn over the preview. Absent in reference mode. */
  reference?: Size & Pick<PhotoProps, 'source'>;
  hint: string;
  /** A message over the preview, which the user can dismiss. */
  notice?: string;
  /** The shutter stays disabled until this settles. A rejection is shown as a failed capture. */
  onCapture: (photo: LocalPhoto) => Promise<void>;
}

interface ViewfinderProps extends ShotProps {
  isTorchOn: boolean;
  onError: (error: Error) => void;
}

export function Viewfinder(props: ViewfinderProps): ReactElement {
  const { caption, position, reference, hint, notice, onCapture, isTorchOn, onError } = props;
  const { t } = useTranslation();
  const { camera, keepAwake } = useServices();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const { onLayout, ...availableSize } = useElementSize();
  const cameraRef = useRef(null);
  const { isCapturing, captureError, capturePhoto } = useShutter(cameraRef, onCapture);
  const [isReady, setIsReady] = useState(false);
  const [isOverlayVisible, setIsOverlayVisible] = useState(true);
  const [dismissedNotice, setDismissedNotice] = useState<string>();
  const [opacity, setOpacity] = useState(DEFAULT_OVERLAY_OPACITY);

  useEffect(() => {
    void keepAwake.activate();
    return () => void keepAwake.deactivate();
  }, [keepAwake]);

  const isWindowLandscape = isLandscape(windowSize);
  const isOverlayRotated = reference !== undefined && isLandscape(reference) !== isWindowLandscape;
  const { frameSize, overlaySize } = getViewfinderLayout({ availableSize, isWindowLandscape, isOverlayRotated });
  const overlay = isOverlayVisible ? reference : undefined;
  const areaSize = isWindowLandscape ? { flex: 1 } : { flexBasis: (windowSize.width * 4) / 3 };

  return (
    <View style={[styles.container, isWindowLandscape && styles.row, { paddingBottom: insets.bottom }]}>
      <View style={[styles.area, areaSize]} onLayout={onLayout}>
        <View style={[styles.frame, frameSize]}>
          <camera.CameraView
            ref={cameraRef}
            caption={caption}
            isTorchOn={isTorchOn}
            onReady={() => setIsReady(true)}
            onError={onError}
          />
          {overlay && (
            <ReferenceOverlay
              source={overlay.source}
              size={overlaySize}
              opacity={opacity}
              isRotated={isOverlayRotated}
            />
          )}
        </View>
        <View style={styles.foreground}>
          <ShotCaption caption={caption} position={position} />
          {notice !== undefined && notice !== dismissedNotice && !captureError && (
            <CameraNotice message={notice} onDismiss={() => setDismissedNotice(notice)} />
          )}
          <View style={styles.footer}>
            {captureError && <CaptureErrorBanner error={captureError} />}
            {overlay && <OpacitySlider value={opacity} onChange={setOpacity} />}
          </View>
        </View>
      </View>
      <CameraControls
        hint={hint}
        needsRotation={isOverlayRotated}
        isWindowLandscape={isWindowLandscape}
        leading={reference && <ReferenceThumbnail image={{ ...reference, label: caption }} />}
        shutter={<ShutterButton disabled={!isReady || isCapturing} onPress={() => void capturePhoto()} />}
        trailing={
          reference && (
            <IconButton
              variant="filled"
              icon={isOverlayVisible ? EyeOff : Eye}
              label={t(isOverlayVisible ? 'camera.hideOverlay' : 'camera.showOverlay')}
              onPress={() => setIsOverlayVisible(!isOverlayVisible)}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  row: { flexDirection: 'row' },
  area: { flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  foreground: { ...StyleSheet.absoluteFill, gap: spacing.sm, padding: spacing.md, pointerEvents: 'box-none' },
  footer: { gap: spacing.sm, marginTop: 'auto' },
});
