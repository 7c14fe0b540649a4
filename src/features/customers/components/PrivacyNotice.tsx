import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../../components/shared';
import { spacing } from '../../../theme';

// The notice is for the customer, so it is in both languages whatever language the staff use.
const MALAY_NOTICE = 'Data anda untuk mata dan tawaran kami.';
const ENGLISH_NOTICE = 'We use your data for points and offers.';

export function PrivacyNotice() {
  return (
    <View style={styles.notice}>
      <Icon name="shield-lock-outline" size={20} />
      <View style={styles.lines}>
        <Text variant="caption" color="secondaryText" accessibilityLanguage="ms">
          {MALAY_NOTICE}
        </Text>
        <Text variant="caption" color="secondaryText" accessibilityLanguage="en">
          {ENGLISH_NOTICE}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
  lines: { flex: 1, gap: 2 },
});
