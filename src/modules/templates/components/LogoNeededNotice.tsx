import type { ReactElement } from 'react';
import { Notice } from '../../../common/ui';
import { useTemplatesNeedingLogo } from '../hooks/useTemplatesNeedingLogo';

export function LogoNeededNotice(): ReactElement | null {
  const names = useTemplatesNeedingLogo().map(template => template.name);
  if (names.length === 0) return null;
  return (
    <Notice
      mood="caution"
      message={`Without a logo, nobody can order from the templates that print it: ${names.join(', ')}.`}
    />
  );
}
