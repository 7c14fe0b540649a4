import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { spacing, type Tone } from '../../theme';
import { Button } from '../shared/Button';
import type { IconName } from '../shared/Icon';
import { IconTile } from '../shared/IconTile';
import { Text } from '../shared/Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; icon?: IconName };
}

export function EmptyState({ icon, title, hint, tone = 'primary', action }: Props) {
  // After a search with no match, the icon would push the action under a small phone's keyboard.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <View style={[styles.container, isKeyboardVisible && styles.compact]}>
      {!isKeyboardVisible && <IconTile content={{ icon }} tone={tone} shape="circle" size={80} />}
      <Text role="heading" variant="heading" style={[styles.text, styles.title]}>
        {title}
      </Text>
      {hint ? (
        <Text color="secondaryText" style={styles.text}>
          {hint}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  compact: { paddingTop: 0 },
  text: { maxWidth: 300, textAlign: 'center' },
  title: { marginTop: spacing.md },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.xl },
});
