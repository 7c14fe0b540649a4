import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, SearchBox } from '../../../components/shared';

interface Props {
  value: string;
  onChangeText: (text: string) => void;
}

/** Opens the phone pad, since most searches are digits. Its button switches to letters and back. */
export function CustomerSearchBox(props: Props) {
  const { t } = useTranslation();
  const [chosenMode, setChosenMode] = useState<'tel' | 'search'>();
  const inputMode = chosenMode ?? 'tel';
  const isPhonePad = inputMode === 'tel';

  return (
    <SearchBox
      {...props}
      // iOS keeps the open keyboard when a focused input changes its mode, so the input remounts.
      key={inputMode}
      inputMode={inputMode}
      autoFocus={chosenMode !== undefined}
      placeholder={t('customers.list.search')}
      action={
        <IconButton
          icon={isPhonePad ? 'alphabetical-variant' : 'dialpad'}
          color="primary"
          label={t(isPhonePad ? 'customers.list.typeLetters' : 'customers.list.typeDigits')}
          onPress={() => setChosenMode(isPhonePad ? 'search' : 'tel')}
        />
      }
    />
  );
}
