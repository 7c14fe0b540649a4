import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: Props) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="text" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  action: { maxWidth: '50%', marginRight: -spacing.md },
});
