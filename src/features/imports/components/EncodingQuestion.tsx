import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/feedback';
import { LinkCard, ScrollBody } from '../../../components/shared';
import { WINDOWS_ENCODINGS, type WindowsEncoding } from '../utils/types';

const ICONS = { 'windows-1252': 'alphabet-latin', gbk: 'ideogram-cjk-variant' } as const;

/** Asks for the encoding of a CSV file that is not UTF-8, by the language of its text. */
export function EncodingQuestion({ onChoose }: { onChoose: (encoding: WindowsEncoding) => void }) {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <EmptyState
        icon="translate"
        title={t('imports.encoding.title')}
        hint={t('imports.encoding.reason')}
      />
      {WINDOWS_ENCODINGS.map((encoding) => (
        <LinkCard
          key={encoding}
          title={t(`imports.encoding.${encoding}.name`)}
          subtitle={t(`imports.encoding.${encoding}.example`)}
          icon={ICONS[encoding]}
          tone="primary"
          onPress={() => onChoose(encoding)}
        />
      ))}
    </ScrollBody>
  );
}
