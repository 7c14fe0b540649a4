import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Form } from '../../../components/forms';
import { Button, Text } from '../../../components/shared';
import type { Product } from '../../../services/api';
import { spacing } from '../../../theme';
import type { AddItemValues } from '../utils/itemForm';
import { ItemThumbnail } from './ItemThumbnail';
import { PhotoButtons } from './PhotoButtons';

interface Props {
  form: Form<AddItemValues>;
  matchingProduct?: Product;
  editedWriteId?: string;
}

const PREVIEW_SIZE = 72;

export function PhotoField({ form, matchingProduct, editedWriteId }: Props) {
  const { t } = useTranslation();
  const { values } = form;
  const setFileName = (fileName: string | null) => form.setValue('photoFileName', fileName);

  function renderContent() {
    if (matchingProduct?.photoUrl) {
      return (
        <>
          <ItemThumbnail item={matchingProduct} size={PREVIEW_SIZE} />
          <Text variant="small" color="secondaryText" style={styles.text}>
            {t('stock.photo.shared')}
          </Text>
        </>
      );
    }
    if (!values.photoFileName) {
      return (
        <PhotoButtons target={{ kind: 'newItem', values, editedWriteId }} onPicked={setFileName} />
      );
    }
    return (
      <>
        <ItemThumbnail
          item={{ category: values.category || 'drinks' }}
          fileName={values.photoFileName}
          size={PREVIEW_SIZE}
        />
        <Button
          variant="text"
          tone="danger"
          label={t('stock.photo.remove')}
          onPress={() => setFileName(null)}
        />
      </>
    );
  }

  return (
    <View style={styles.field}>
      <Text variant="label" color="secondaryText">
        {t('stock.photo.label')}
      </Text>
      <View style={styles.content}>{renderContent()}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
