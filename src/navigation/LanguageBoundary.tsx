import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Remounts `children` when the language changes, which discards their memoised strings. */
export function LanguageBoundary({ children }: { children: ReactNode }) {
  const { i18n } = useTranslation();
  return <Fragment key={i18n.language}>{children}</Fragment>;
}
