import { useState } from 'react';
import { useLayout } from './useLayout';

/**
 * The row to show beside a list until one is chosen. It stays while it is listed, so that a new
 * row arriving cannot put another record under the user's finger.
 */
export function useFirstShown(rows: { id: string }[] | undefined): string | undefined {
  const { wide } = useLayout();
  const [id, setId] = useState<string>();
  const stays = rows?.some(row => row.id === id);
  const shown = stays ? id : wide ? rows?.[0]?.id : undefined;
  if (shown !== id) setId(shown);
  return shown;
}
