import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { object } from 'yup';

import { StepperField, SubmitArea, TextField, useForm } from '../../../components/forms';
import { Card, DetailScreen, ScrollBody, Text } from '../../../components/shared';
import { api, createIdempotencyHeaders, type Settings } from '../../../services/api';
import { spacing } from '../../../theme';
import { parseWholeNumber } from '../../../utils/numbers';
import { buildWholeNumberRule, MAX_ITEM_QUANTITY } from '../../../utils/validation';
import { cacheSettings } from '../../outlets';
import { parsePointsRate, pointsRateRule } from '../utils/pointsRate';
import { PointsExample } from './PointsExample';

const schema = object({
  rate: pointsRateRule,
  threshold: buildWholeNumberRule({ min: 0, max: MAX_ITEM_QUANTITY }),
});

export function SettingsForm({ settings }: { settings: Settings }) {
  const { t } = useTranslation();

  const form = useForm({
    initialValues: {
      rate: String(settings.pointsPerRinggit),
      threshold: String(settings.defaultLowThreshold),
    },
    schema,
    async onSubmit({ rate, threshold }) {
      const body = {
        pointsPerRinggit: parsePointsRate(rate) ?? undefined,
        defaultLowThreshold: parseWholeNumber(threshold) ?? undefined,
      };
      cacheSettings((await api.updateSettings({ body, headers: createIdempotencyHeaders() })).data);
      return { message: t('admin.settings.saved') };
    },
  });
  const pointsPerRinggit = parsePointsRate(form.values.rate);

  return (
    <DetailScreen
      title={t('admin.settings.title')}
      subtitle={t('outlets.all')}
      footer={<SubmitArea form={form} submitLabel={t('admin.settings.save')} isOnlineOnly />}
    >
      <ScrollBody>
        <Card accent="warning" style={styles.card}>
          <Text role="heading" variant="heading">
            {t('admin.settings.points')}
          </Text>
          <TextField
            {...form.bindField('rate')}
            label={t('admin.settings.rate')}
            hint={t('admin.settings.rateHint')}
            icon="star-outline"
            variant="figureSmall"
            inputMode="decimal"
            selectTextOnFocus
          />
          {pointsPerRinggit !== null && <PointsExample pointsPerRinggit={pointsPerRinggit} />}
        </Card>
        <Card accent="danger" style={styles.card}>
          <Text role="heading" variant="heading">
            {t('admin.settings.lowStock')}
          </Text>
          <StepperField
            {...form.bindField('threshold')}
            label={t('admin.settings.threshold')}
            hint={t('admin.settings.thresholdHint')}
          />
        </Card>
      </ScrollBody>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
