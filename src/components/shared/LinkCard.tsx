import type { Tone } from '../../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';

interface Props {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

export function LinkCard({ title, subtitle, icon, tone, onPress }: Props) {
  return (
    <Card accent={tone} isFlush>
      <Row
        title={title}
        subtitle={subtitle}
        leading={<IconTile content={{ icon }} tone={tone} />}
        trailing={<Icon name="chevron-right" />}
        onPress={onPress}
      />
    </Card>
  );
}
