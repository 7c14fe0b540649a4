import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { create } from 'zustand';

import { radius, spacing } from '../../theme';
import { Button } from '../shared/Button';
import { DialogPortal } from '../shared/DialogPortal';
import { Text } from '../shared/Text';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OpenQuestion extends Question {
  resolve: (isConfirmed: boolean) => void;
}

const useDialogStore = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

/** Opens the dialog, and resolves to whether the user confirmed. */
export function askConfirmation(question: Question): Promise<boolean> {
  Keyboard.dismiss();
  answerQuestion(false);
  return new Promise((resolve) => useDialogStore.setState({ question: { ...question, resolve } }));
}

function answerQuestion(isConfirmed: boolean): void {
  const { question } = useDialogStore.getState();
  useDialogStore.setState({ question: null });
  question?.resolve(isConfirmed);
}

export function ConfirmDialogHost() {
  const { t } = useTranslation();
  const question = useDialogStore((state) => state.question);
  if (!question) return null;

  return (
    <DialogPortal>
      <Dialog visible onDismiss={() => answerQuestion(false)} style={styles.dialog}>
        <View role="alertdialog" aria-label={question.title} style={styles.content}>
          <Text role="heading" variant="heading">
            {question.title}
          </Text>
          {question.message ? <Text color="secondaryText">{question.message}</Text> : null}
          <View style={styles.actions}>
            <Button
              variant="tinted"
              tone="neutral"
              label={question.cancelLabel ?? t('common.cancel')}
              onPress={() => answerQuestion(false)}
              style={styles.action}
            />
            <Button
              tone={question.isDestructive ? 'danger' : 'primary'}
              label={question.confirmLabel}
              onPress={() => answerQuestion(true)}
              style={styles.action}
            />
          </View>
        </View>
      </Dialog>
    </DialogPortal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radius.sheet },
  content: { gap: spacing.sm, paddingHorizontal: 20, paddingBottom: 20 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  action: { flexGrow: 1, maxWidth: '100%' },
});
