import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Text } from '../../../components/shared';
import { spacing } from '../../../theme';

export function FormSection({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Card style={styles.section}>
      {title ? (
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
