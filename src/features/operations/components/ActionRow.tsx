import { StyleSheet, View } from 'react-native';

import { Badge, Icon, IconTile, Row, type IconName } from '../../../components/shared';
import { spacing, type Tone } from '../../../theme';

interface Props {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone: Tone;
  badge?: string;
  onPress: () => void;
}

/** One choice in a sheet. It is aligned with the sheet's title. */
export function ActionRow({ icon, tone, badge, ...rowProps }: Props) {
  return (
    <View style={styles.row}>
      <Row
        {...rowProps}
        leading={<IconTile content={{ icon }} tone={tone} />}
        trailing={
          <>
            {badge ? <Badge label={badge} tone="warning" /> : null}
            <Icon name="chevron-right" />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
});
