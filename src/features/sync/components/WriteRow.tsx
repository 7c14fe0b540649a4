import type { ReactNode } from 'react';

import { IconTile, Row } from '../../../components/shared';
import type { QueuedWrite } from '../../../services/offline';
import type { PhotoUpload } from '../../../stores/photoQueue';
import { useWriteSubtitle } from '../hooks/useWriteSubtitle';
import { describeUpload, describeWrite } from '../utils/describeWrite';

interface Props {
  write: QueuedWrite | PhotoUpload;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function WriteRow({ write, trailing, onPress }: Props) {
  const { title, icon, tone } = 'kind' in write ? describeWrite(write) : describeUpload(write);
  return (
    <Row
      title={title}
      subtitle={useWriteSubtitle(write)}
      leading={<IconTile content={{ icon }} tone={tone} shape="circle" size={36} />}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
