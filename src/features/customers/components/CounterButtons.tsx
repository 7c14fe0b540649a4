import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/shared';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useIsAdmin } from '../../../stores/session';
import { spacing } from '../../../theme';

/** The buttons wrap, so that the main one keeps its whole label on a narrow phone. */
export function CounterButtons({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const hasIcons = !useIsNarrow();
  return (
    <View style={styles.buttons}>
      <Button
        variant="tinted"
        icon={hasIcons ? 'gift' : undefined}
        label={t('customers.redeem.title')}
        onPress={() => navigation.navigate('RedeemPoints', { customerId })}
        style={styles.button}
      />
      {isAdmin && (
        <Button
          variant="tinted"
          icon={hasIcons ? 'tune-variant' : undefined}
          label={t('customers.adjust.title')}
          onPress={() => navigation.navigate('AdjustPoints', { customerId })}
          style={styles.button}
        />
      )}
      <Button
        icon={hasIcons ? 'cash-register' : undefined}
        label={t('customers.visit.title')}
        onPress={() => navigation.navigate('LogVisit', { customerId })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
