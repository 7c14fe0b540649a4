import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, ScanButton, SearchBox, Touchable } from '../../../components/shared';
import { useIsAdmin } from '../../../stores/session';
import { radius, spacing, TOUCH_TARGET_SIZE, useTheme } from '../../../theme';
import { useActiveOutlets, useOutletScope } from '../../outlets';

interface Props {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function StockToolbar({ query, onChangeQuery }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isAdmin = useIsAdmin();
  const { outlet } = useOutletScope();
  const hasOutlets = useActiveOutlets().length > 0;
  const canWork = isAdmin ? hasOutlets : outlet !== null;

  return (
    <View style={styles.toolbar}>
      <View style={styles.search}>
        <SearchBox
          placeholder={t('stock.list.search')}
          value={query}
          onChangeText={onChangeQuery}
          action={canWork && <ScanButton onPress={() => navigation.navigate('Scan')} />}
        />
      </View>
      {canWork && (
        <Touchable
          aria-label={t('operations.menu.title')}
          onPress={() => navigation.navigate('StockActions')}
          style={[styles.actionsButton, { backgroundColor: colors.headerControl }]}
        >
          <Icon name="view-grid-plus" color="onHeader" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.sm },
  search: { flex: 1 },
  actionsButton: {
    width: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
});
