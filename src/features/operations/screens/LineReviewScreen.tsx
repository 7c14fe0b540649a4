import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/feedback';
import { SubmitArea } from '../../../components/forms';
import { Banner, CardList, DetailScreen } from '../../../components/shared';
import { spacing } from '../../../theme';
import { useOutletNames } from '../../outlets';
import { CountSummary } from '../components/CountSummary';
import { DraftLoader, type LoadedDraft } from '../components/DraftLoader';
import { ReviewFields } from '../components/ReviewFields';
import { ReviewRow } from '../components/ReviewRow';
import { useEditDraft } from '../hooks/useDraft';
import { useReviewForm } from '../hooks/useReviewForm';
import { useReviewLines, type ReviewLine } from '../hooks/useReviewLines';
import { filterByCategory, removeLine, type DraftLocator } from '../utils/draft';
import { DRAFT_KINDS } from '../utils/draftKinds';

export function LineReviewScreen({ route: { params } }: StaticScreenProps<DraftLocator>) {
  const { t } = useTranslation();
  return (
    <DraftLoader locator={params} title={t(`operations.${params.kind}.reviewTitle`)}>
      {(loaded) => <LineReview {...loaded} />}
    </DraftLoader>
  );
}

function LineReview({ locator, draft, items, refreshItems }: LoadedDraft) {
  const { kind, outletId } = locator;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getOutletName = useOutletNames();
  const editDraft = useEditDraft(locator);
  const reviewLines = useReviewLines(kind, draft, items);
  const form = useReviewForm(locator, draft, reviewLines);
  const isLocked = draft.submittedAt !== null;
  const hasLines = reviewLines.length > 0;

  // Another phone may have sold a moment ago, so even a fresh list is fetched again for the review.
  useEffect(() => void refreshItems(), [refreshItems]);

  function editLine({ line: { itemId }, item }: ReviewLine): void {
    if (item) navigation.navigate('LineQuantity', { ...locator, itemId });
    else editDraft((current) => removeLine(current, itemId));
  }

  function countUncountedItems(): number {
    const countedIds = new Set(reviewLines.map(({ item }) => item?.id));
    return filterByCategory(items, draft.category).filter(({ id }) => !countedIds.has(id)).length;
  }

  function renderHeader() {
    if (isLocked && !form.isSubmitting) {
      return <Banner icon="progress-alert" message={t('operations.editor.unfinished.hint')} />;
    }
    return (
      <>
        {kind === 'stockTake' && !isLocked && (
          <CountSummary reviewLines={reviewLines} uncountedItemCount={countUncountedItems()} />
        )}
        <ReviewFields locator={locator} form={form} />
      </>
    );
  }

  return (
    <DetailScreen
      title={t(`operations.${kind}.reviewTitle`)}
      subtitle={getOutletName(outletId)}
      footer={
        hasLines && (
          <SubmitArea
            form={form}
            submitLabel={t(`operations.${kind}.save`, { count: reviewLines.length })}
            submitTone={DRAFT_KINDS[kind].tone}
            isOnlineOnly={kind === 'transfer'}
          />
        )
      }
    >
      <CardList
        items={reviewLines}
        getKey={({ line }) => line.id}
        getSectionTitle={({ section }) => t(`operations.review.sections.${section}`)}
        renderItem={(reviewLine) => (
          <ReviewRow
            kind={kind}
            reviewLine={reviewLine}
            onPress={isLocked ? undefined : () => editLine(reviewLine)}
          />
        )}
        onRefresh={refreshItems}
        header={hasLines ? <View style={styles.header}>{renderHeader()}</View> : null}
        empty={
          <EmptyState
            icon={DRAFT_KINDS[kind].icon}
            title={t('operations.review.empty.title')}
            action={{ label: t('operations.review.empty.action'), onPress: navigation.goBack }}
          />
        }
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
