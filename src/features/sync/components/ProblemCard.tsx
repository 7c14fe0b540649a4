import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconTile, Row, Text } from '../../../components/shared';
import { radius, spacing, useTheme } from '../../../theme';
import { ActionBar, type CardAction } from './ActionBar';

interface Props {
  title: string;
  subtitle?: string;
  reason: string;
  tone?: 'danger' | 'warning';
  actions: CardAction[];
  children?: ReactNode;
}

/** Something that was not sent, why, and what the user can do about it. */
export function ProblemCard({
  title,
  subtitle,
  reason,
  tone = 'danger',
  actions,
  children,
}: Props) {
  const { tints } = useTheme();
  return (
    <Card role="group" aria-label={title} accent={tone} isFlush style={styles.card}>
      <Row
        title={title}
        subtitle={subtitle}
        leading={
          <IconTile
            content={{ icon: 'alert-circle-outline' }}
            tone={tone}
            shape="circle"
            size={36}
          />
        }
      />
      <View style={[styles.reason, { backgroundColor: tints[tone] }]}>
        <Text variant="label" color={tone}>
          {reason}
        </Text>
      </View>
      {children}
      <ActionBar actions={actions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingTop: spacing.xs },
  reason: { marginHorizontal: spacing.md, padding: spacing.md, borderRadius: radius.input },
});
