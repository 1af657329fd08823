import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '../content/logo';
import { Text } from '../content/text';
import { IconButton } from '../controls/icon-button';
import { IsDetailPaneContext } from '../layout/two-pane';
import { useLayout } from '../layout/use-layout';
import { MIN_TOUCH_SIZE, spacing } from '../theme/metrics';
import { navigateBack } from './navigate-back';

export interface HeaderProps {
  kind: 'home' | 'tab' | 'back' | 'close';
  title?: string;
  actions?: ReactNode;
  onBack?: () => void;
}

export function Header({ kind, title, actions, onBack = navigateBack }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const { gutter, maxContentWidth } = useLayout();
  const isDetailPane = use(IsDetailPaneContext);

  if (kind === 'home' || kind === 'tab') {
    return (
      <View style={[styles.header, { maxWidth: maxContentWidth, paddingLeft: gutter + spacing.xs }]}>
        {kind === 'home' && <Logo />}
        <Text role="heading" variant={kind === 'home' ? 'heading' : 'title'} numberOfLines={1} style={styles.leftTitle}>
          {kind === 'home' ? 'Roomtrue' : title}
        </Text>
        <View style={styles.actions}>{actions}</View>
      </View>
    );
  }

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {!isDetailPane && (
          <IconButton icon={kind === 'back' ? ChevronLeft : X} label={t(`design.${kind}`)} onPress={onBack} />
        )}
      </View>
      <Text role="heading" variant="subheading" numberOfLines={1} style={styles.centeredTitle}>
        {title}
      </Text>
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    minHeight: 55,
    paddingHorizontal: spacing.sm,
  },
  leftTitle: { flex: 1 },
  centeredTitle: { flex: 1, textAlign: 'center' },
  side: { minWidth: MIN_TOUCH_SIZE },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
