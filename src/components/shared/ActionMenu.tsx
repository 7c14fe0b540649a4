import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu } from 'react-native-paper';

import { createThemedStyles, radius, typography } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

/** The overflow menu of a header. */
export function ActionMenu({ actions }: { actions: MenuAction[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const button = (
    <IconButton
      icon="dots-vertical"
      color="onHeader"
      label={t('common.moreActions')}
      onPress={() => setIsOpen(true)}
    />
  );
  // A Menu that mounts closed plays its closing animation, which cancels an early opening.
  if (!isOpen) return button;

  return (
    <Menu
      visible
      onDismiss={() => setIsOpen(false)}
      overlayAccessibilityLabel={t('common.close')}
      anchorPosition="bottom"
      contentStyle={styles.menu}
      anchor={button}
    >
      {actions.map(({ label, icon, onPress, isDestructive }) => (
        <Menu.Item
          key={label}
          title={label}
          titleStyle={[typography.body, isDestructive && styles.destructive]}
          leadingIcon={() => (
            <Icon name={icon} color={isDestructive ? 'danger' : 'secondaryText'} />
          )}
          onPress={() => {
            setIsOpen(false);
            onPress();
          }}
        />
      ))}
    </Menu>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  menu: { borderRadius: radius.button },
  destructive: { color: colors.danger },
}));
