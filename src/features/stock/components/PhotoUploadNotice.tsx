import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Card, Text } from '../../../components/shared';
import { spacing } from '../../../theme';
import { describePhotoFailure, useItemUpload, usePhotoUploads } from '../photos/usePhotoUploads';

/** Says that the item's photo is waiting, or that it failed and what can be done. */
export function PhotoUploadNotice({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const upload = useItemUpload(itemId);
  const { retry, remove } = usePhotoUploads();
  if (!upload) return null;
  if (!upload.failure) {
    return <Banner tone="primary" icon="cloud-upload-outline" message={t('stock.photo.waiting')} />;
  }
  return (
    <Card accent="danger" style={styles.card}>
      <Text role="alert" variant="bodyStrong" color="danger">
        {t('stock.photo.failed')}
      </Text>
      <Text variant="small" color="secondaryText">
        {describePhotoFailure(upload.failure)}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="text"
          tone="neutral"
          label={t('stock.photo.remove')}
          onPress={() => remove(upload)}
        />
        <Button variant="text" label={t('stock.photo.retry')} onPress={() => retry(upload)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: spacing.md, paddingBottom: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
