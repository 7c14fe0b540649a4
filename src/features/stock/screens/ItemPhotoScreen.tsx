import type { StaticScreenProps } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/feedback';
import { DetailScreen } from '../../../components/shared';
import { useDevice } from '../../../services/device';
import { useIsAdmin } from '../../../stores/session';
import { spacing } from '../../../theme';
import { ItemFallback } from '../components/ItemFallback';
import { PhotoButtons } from '../components/PhotoButtons';
import { PhotoUploadNotice } from '../components/PhotoUploadNotice';
import { useItem, type ItemRouteParams } from '../hooks/useItem';
import { enqueuePhoto } from '../photos/photoQueue';
import { usePhotoSource } from '../photos/usePhotoSource';
import { useItemUpload } from '../photos/usePhotoUploads';

/** The enlarged photo. A worker may add a missing one, and an admin may replace it. */
export function ItemPhotoScreen({ route }: StaticScreenProps<ItemRouteParams>) {
  const { t } = useTranslation();
  const { photos } = useDevice();
  const isAdmin = useIsAdmin();
  const result = useItem(route.params);
  const item = result.data;
  const fileName = useItemUpload(item?.id)?.fileName;
  const source = usePhotoSource(fileName, item?.photoUrl);
  const thumbnailSource = usePhotoSource(fileName, item?.thumbnailUrl);
  if (!item) return <ItemFallback result={result} />;

  const request = { itemId: item.id, itemName: item.name, outletId: item.outletId };
  const buttons = (
    <PhotoButtons
      target={{ kind: 'item', request }}
      onPicked={(pickedName) => enqueuePhoto(photos, { ...request, fileName: pickedName })}
    />
  );

  return (
    <DetailScreen title={item.name} footer={(isAdmin || !item.photoUrl) && buttons}>
      <View style={styles.body}>
        <PhotoUploadNotice itemId={item.id} />
        {source ? (
          <Image
            source={source}
            // The list has cached the thumbnail, which stands in when offline.
            placeholder={thumbnailSource}
            contentFit="contain"
            placeholderContentFit="contain"
            accessibilityLabel={t('stock.photo.description', { name: item.name })}
            style={styles.photo}
          />
        ) : (
          <EmptyState
            icon="camera-plus-outline"
            title={t('stock.photo.emptyTitle')}
            hint={t('stock.photo.emptyHint')}
          />
        )}
      </View>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.md, padding: spacing.lg },
  photo: { flex: 1 },
});
