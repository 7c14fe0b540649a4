import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../../components/shared';
import { spacing } from '../../../theme';
import { useRemedyActions } from '../hooks/useRemedyActions';
import { useWriteSubtitle } from '../hooks/useWriteSubtitle';
import { describeWrite } from '../utils/describeWrite';
import { describeFailure } from '../utils/failures';
import type { FailedGroup } from '../utils/writeGroups';
import { ExpandableList } from './ExpandableList';
import { ProblemCard } from './ProblemCard';
import { WriteRow } from './WriteRow';

export function FailedWriteCard({ write, dependents }: FailedGroup) {
  const { t } = useTranslation();
  const subtitle = useWriteSubtitle(write);
  const actions = useRemedyActions({ write, dependents });
  const count = dependents.length;

  return (
    <ProblemCard
      title={describeWrite(write).title}
      subtitle={subtitle}
      reason={describeFailure(write)}
      actions={actions}
    >
      {count > 0 && (
        <Text variant="caption" color="secondaryText" style={styles.dependents}>
          {t('sync.failed.dependents', { count })}
        </Text>
      )}
      <ExpandableList
        items={dependents}
        initialCount={3}
        renderItem={(dependent) => <WriteRow key={dependent.id} write={dependent} />}
      />
    </ProblemCard>
  );
}

const styles = StyleSheet.create({
  dependents: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
});
