import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Row, Text } from '../../../components/shared';
import type { Product } from '../../../services/api';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { getCategoryLabel } from '../utils/categories';
import { searchItems } from '../utils/searchItems';
import { formatUnit } from '../utils/units';
import { ItemThumbnail } from './ItemThumbnail';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

interface Props {
  products: Product[];
  /** Part of a name or of a barcode. */
  query: string;
  onSelect: (product: Product) => void;
}

export function ProductSuggestions({ products, query, onSelect }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const matches = query.trim().length < MIN_QUERY_LENGTH ? [] : searchItems(products, query);
  if (matches.length === 0) return null;

  return (
    <View style={styles.list}>
      <Text variant="captionStrong" color="secondaryText" style={styles.title}>
        {t('stock.form.suggestions')}
      </Text>
      {matches.slice(0, MAX_SUGGESTION_COUNT).map((product) => (
        <Row
          key={product.id}
          title={product.name}
          subtitle={joinDetails(getCategoryLabel(product.category), formatUnit(product.unit, 1))}
          leading={<ItemThumbnail item={product} size={36} />}
          trailing={<Icon name="arrow-top-left" size={18} />}
          onPress={() => onSelect(product)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { borderRadius: radius.input, backgroundColor: colors.background },
  title: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
}));
