import type { FC } from 'react';

export const SpreadsheetActions: FC<{
  kind: 'locations' | 'users' | 'departments' | 'items';
}> = () => null;
