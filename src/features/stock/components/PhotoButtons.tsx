import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/shared';
import { spacing } from '../../../theme';
import { usePhotoPicker, type PhotoTarget } from '../photos/usePhotoPicker';

interface Props {
  target: PhotoTarget;
  onPicked: (fileName: string) => unknown;
}

export function PhotoButtons({ target, onPicked }: Props) {
  const { t } = useTranslation();
  const pickPhoto = usePhotoPicker(target, onPicked);
  return (
    <View style={styles.buttons}>
      {(['camera', 'gallery'] as const).map((origin) => (
        <Button
          key={origin}
          variant="tinted"
          icon={origin === 'camera' ? 'camera-outline' : 'image-outline'}
          label={t(`stock.photo.${origin}`)}
          onPress={() => void pickPhoto(origin)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexGrow: 1, flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
