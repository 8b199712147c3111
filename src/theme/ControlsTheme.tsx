import { StyledProvider } from '@gluestack-style/react';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTheme } from './BrandTheme';
import { controlsConfig } from './controlsConfig';

export function ControlsTheme({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();
  const config = useMemo(() => controlsConfig(theme), [theme]);
  return <StyledProvider config={config}>{children}</StyledProvider>;
}
