import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { useToast } from '../../../components/feedback';
import { useForm, type Form, type FormSuccess } from '../../../components/forms';
import { i18n } from '../../../i18n';
import { getIsOnline } from '../../../stores/connectivity';
import { buildOptionalTextRule, MAX_NOTE_LENGTH } from '../../../utils/validation';
import { outletRule } from '../../outlets';
import type { Draft, DraftDetails, DraftKind, DraftLocator } from '../utils/draft';
import { queueDraft, sendDraft } from './submitDraft';
import { useDestinations } from './useDestinations';
import type { ReviewLine } from './useReviewLines';

const MAX_TRANSFER_LINES = 500;
/** The review and the editor under it. */
const DRAFT_SCREEN_COUNT = 2;

export function useReviewForm(
  locator: DraftLocator,
  draft: Draft,
  reviewLines: ReviewLine[],
): Form<DraftDetails> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const isTransfer = locator.kind === 'transfer';
  const destinations = useDestinations(locator.outletId);
  const onlyDestination = destinations.length === 1 ? destinations[0] : undefined;
  const toOutletId = onlyDestination?.id ?? draft.details.toOutletId;

  async function saveDraft(details: DraftDetails): Promise<FormSuccess | null> {
    const obstacle = describeObstacle(locator.kind, reviewLines);
    if (obstacle) {
      toast.showError(obstacle);
      return null;
    }

    await (isTransfer ? sendDraft(locator, details) : queueDraft(locator, details));
    return {
      message: t(`operations.${locator.kind}.saved`, { count: reviewLines.length }),
      isPending: !isTransfer && !getIsOnline(),
      leave: () => navigation.dispatch(StackActions.pop(DRAFT_SCREEN_COUNT)),
    };
  }

  return useForm({
    initialValues: { ...draft.details, toOutletId },
    schema: object({
      note: buildOptionalTextRule(MAX_NOTE_LENGTH),
      toOutletId: isTransfer ? outletRule : string(),
    }),
    onSubmit: saveDraft,
    // The details are stored with the draft as they are typed.
    asksBeforeDiscard: false,
  });
}

function describeObstacle(kind: DraftKind, reviewLines: ReviewLine[]): string | null {
  const count = reviewLines.filter(({ section }) => section === 'problems').length;
  if (count > 0) return i18n.t('operations.review.fixProblems', { count });
  if (kind === 'transfer' && reviewLines.length > MAX_TRANSFER_LINES) {
    return i18n.t('operations.transfer.tooManyLines', { max: MAX_TRANSFER_LINES });
  }
  return null;
}
