import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ChoiceList, Sheet } from '../../../components/shared';
import { ALL_OUTLETS, selectOutlet } from '../../../stores/selectedOutlet';
import { useOutletScope } from '../hooks/useOutletScope';
import { useActiveOutlets } from '../hooks/useOutlets';

export function OutletSwitcherSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { queryValue } = useOutletScope();
  const outletOptions = useActiveOutlets().map(({ id, name }) => ({
    value: id,
    label: name,
    icon: 'storefront' as const,
  }));

  return (
    <Sheet title={t('outlets.choose')}>
      <ChoiceList
        label={t('outlets.outlet')}
        options={[
          { value: ALL_OUTLETS, label: t('outlets.all'), icon: 'domain' },
          ...outletOptions,
        ]}
        value={queryValue}
        onChange={(outletId) => {
          selectOutlet(outletId);
          navigation.goBack();
        }}
      />
    </Sheet>
  );
}
