import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useDevice } from '../../services/device';
import { createThemedStyles, radius, spacing, useTheme } from '../../theme';
import { Button } from './Button';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  onScan: (code: string) => void;
  /** Turns the camera off and keeps its place in the layout. */
  isPaused?: boolean;
  /** Sets the height of the camera's picture. */
  style: StyleProp<ViewStyle>;
}

/** The camera with its aiming frame and torch, or what to do when the camera is not allowed. */
export function BarcodeScanner({ onScan, isPaused = false, style }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scanner, links } = useDevice();
  const { colors } = useTheme();
  const styles = useStyles();
  const { permission, requestPermission } = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);

  // The camera keeps running under a sheet, so that a code still in view is not read again after it.
  function handleScan(code: string): void {
    if (navigation.isFocused()) onScan(code);
  }

  if (permission.status === 'denied') {
    const { canAskAgain } = permission;
    return (
      <Card style={styles.denied}>
        <IconTile content={{ icon: 'camera-off' }} tone="neutral" shape="circle" size={56} />
        <Text role="heading" variant="heading" style={styles.centered}>
          {t('operations.scan.denied.title')}
        </Text>
        <Text color="secondaryText" style={styles.centered}>
          {t('operations.scan.denied.hint')}
        </Text>
        <Button
          variant="tinted"
          label={t(`operations.scan.denied.${canAskAgain ? 'allow' : 'openSettings'}`)}
          onPress={canAskAgain ? requestPermission : () => void links.openSettings()}
          style={styles.deniedAction}
        />
      </Card>
    );
  }

  return (
    <View style={[styles.viewfinder, style]}>
      {permission.status === 'granted' && !isPaused && (
        <>
          <scanner.BarcodeCamera
            isTorchOn={isTorchOn}
            onScan={handleScan}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.frame} />
          <Text variant="captionStrong" color="onHeader" style={styles.hint}>
            {t('operations.scan.hint')}
          </Text>
          <View style={styles.torch}>
            <IconButton
              icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
              label={t(isTorchOn ? 'operations.scan.torchOff' : 'operations.scan.torchOn')}
              color="onHeader"
              backgroundColor={colors.offlineBar}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.signInPage,
    overflow: 'hidden',
  },
  frame: {
    width: '64%',
    height: '56%',
    maxHeight: 170,
    marginTop: spacing.xl,
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: colors.onHeader,
    pointerEvents: 'none',
  },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.offlineBar,
    overflow: 'hidden',
  },
  torch: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  denied: { alignItems: 'center', gap: spacing.sm },
  centered: { textAlign: 'center' },
  deniedAction: { alignSelf: 'stretch' },
}));
