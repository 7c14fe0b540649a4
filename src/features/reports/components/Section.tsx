import { Children, useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, RowGroup, SectionHeader } from '../../../components/shared';

const COLLAPSED_ROW_COUNT = 5;

type Props = ComponentProps<typeof SectionHeader> & { children: ReactNode };

export function Section({ children, ...headerProps }: Props) {
  return (
    <View>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

/** A titled card that shows its first rows until it is expanded, and nothing without rows. */
export function RowSection({ title, children }: Props) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = Children.toArray(children);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  if (rows.length === 0) return null;

  return (
    <Section title={title}>
      <RowGroup>
        {visibleRows}
        {visibleRows.length < rows.length && (
          <Button variant="text" label={t('common.showMore')} onPress={() => setIsExpanded(true)} />
        )}
      </RowGroup>
    </Section>
  );
}
