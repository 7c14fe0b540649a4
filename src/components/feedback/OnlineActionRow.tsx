import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from '../shared/Icon';
import { IconTile } from '../shared/IconTile';
import { Row } from '../shared/Row';
import { useOnlineAction } from './useOnlineAction';

interface Props {
  title: string;
  subtitle: string;
  icon: IconName;
  tone?: Tone;
  action: () => unknown;
}

/** A row that runs an online-only action, with a spinner until the action settles. */
export function OnlineActionRow({ title, subtitle, icon, tone, action }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runAction = useOnlineAction();
  const [isBusy, setIsBusy] = useState(false);

  async function runWithSpinner(): Promise<void> {
    setIsBusy(true);
    try {
      await action();
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <Row
      title={title}
      subtitle={subtitle}
      leading={<IconTile content={{ icon }} tone={tone} />}
      trailing={
        isBusy ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        ) : (
          <Icon name="chevron-right" />
        )
      }
      onPress={() => runAction(runWithSpinner)}
    />
  );
}
