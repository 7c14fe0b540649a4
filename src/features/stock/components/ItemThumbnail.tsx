import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../../components/shared';
import type { Item } from '../../../services/api';
import { radius } from '../../../theme';
import { usePhotoSource } from '../photos/usePhotoSource';
import { useItemUpload } from '../photos/usePhotoUploads';
import { CATEGORY_APPEARANCES } from '../utils/categories';

interface Props {
  item: Pick<Item, 'category'> & Partial<Pick<Item, 'id' | 'thumbnailUrl'>>;
  /** A local photo that is not queued yet. */
  fileName?: string | null;
  size?: number;
}

/** The item's photo, over the category icon that shows when there is none or it cannot load. */
export function ItemThumbnail({ item, fileName, size }: Props) {
  const upload = useItemUpload(item.id);
  const source = usePhotoSource(fileName ?? upload?.fileName, item.thumbnailUrl);
  const { icon, tone } = CATEGORY_APPEARANCES[item.category];
  return (
    <View aria-hidden>
      <IconTile content={{ icon }} tone={tone} size={size} />
      {source && <Image source={source} recyclingKey={item.id} alt="" style={styles.photo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', width: '100%', height: '100%', borderRadius: radius.button },
});
