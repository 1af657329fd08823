import { createContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/create-styles';

interface TwoPaneProps {
  list: ReactNode;
  detail: ReactNode;
}

export const IsDetailPaneContext = createContext(false);

export function TwoPane({ list, detail }: TwoPaneProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <View style={styles.list}>{list}</View>
      <View style={styles.detail}>
        <IsDetailPaneContext value>{detail}</IsDetailPaneContext>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  list: { width: 410, maxWidth: '50%', borderRightWidth: 1, borderRightColor: colors.outline },
  detail: { flex: 1 },
}));
