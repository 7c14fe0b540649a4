import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/shared';
import { spacing, type Tone } from '../../../theme';

export interface CardAction {
  label: string;
  onPress: () => void;
  tone?: Tone;
  isBusy?: boolean;
}

/** The text buttons at the foot of a card, the main one last. */
export function ActionBar({ actions }: { actions: CardAction[] }) {
  return (
    <View style={styles.bar}>
      {actions.map((action) => (
        <Button key={action.label} variant="text" {...action} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', padding: spacing.xs },
  button: { maxWidth: '100%' },
});
