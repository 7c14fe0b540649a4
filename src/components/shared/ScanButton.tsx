import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

interface Props {
  /** While true, the button closes the camera. */
  isScanning?: boolean;
  onPress: () => void;
}

export function ScanButton({ isScanning = false, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isScanning ? 'camera-off-outline' : 'barcode-scan'}
      color="primary"
      label={t(isScanning ? 'operations.scan.close' : 'operations.scan.title')}
      onPress={onPress}
    />
  );
}
