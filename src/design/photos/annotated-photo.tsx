import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '../content/text';
import { Touchable } from '../controls/touchable';
import { createStyles } from '../theme/create-styles';
import { radius, spacing } from '../theme/metrics';
import { getBoxStyle, getContainedBox, type Box } from './box';
import { FindingBox } from './finding-box';
import type { FindingMarkerProps } from './finding-marker';
import { Photo, type PhotoProps } from './photo';

export interface AnnotatedImage {
  source: PhotoProps['source'];
  width: number;
  height: number;
  label: string;
  /** `number` defaults to the finding's index plus 1. */
  findings?: readonly (Box & { severity: FindingMarkerProps['severity']; number?: number })[];
}

interface AnnotatedPhotoProps {
  image: AnnotatedImage;
  /** The frame's aspect ratio. The image is letterboxed inside it, because cropping could hide a finding. */
  aspectRatio?: number;
  tag?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function AnnotatedPhoto({ image, aspectRatio, tag, onPress, style }: AnnotatedPhotoProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { source, width, height, label, findings = [] } = image;
  const frameAspectRatio = aspectRatio ?? width / height;
  const frameProps = {
    'aria-label': label,
    'aria-valuetext': findings.length > 0 ? t('design.findingCount', { count: findings.length }) : undefined,
    style: [styles.frame, { aspectRatio: frameAspectRatio }, style],
  };

  // The tag precedes the boxes so that it never covers a finding.
  const content = (
    <View style={getBoxStyle(getContainedBox(width / height, frameAspectRatio))}>
      <Photo source={source} aspectRatio={width / height} cornerRadius={0} />
      {tag !== undefined && (
        <View style={styles.tag}>
          <Text variant="tiny" weight="bold" color="white" numberOfLines={1}>
            {tag}
          </Text>
        </View>
      )}
      {findings.map((finding, index) => (
        <FindingBox key={index} box={finding} severity={finding.severity} number={finding.number ?? index + 1} />
      ))}
    </View>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} {...frameProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" {...frameProps}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.fill },
  tag: {
    position: 'absolute',
    top: 6,
    left: 6,
    maxWidth: '90%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.xs,
    backgroundColor: colors.photoOverlay,
  },
}));
