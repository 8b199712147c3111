import type { ReactElement } from 'react';
import type { BudgetUse } from '../../../../domain/budgets/budget';
import type { Amount } from '../../../../domain/money/amounts';
import { blend } from '../../../../domain/organisation/brandColours';
import { Meter } from '../../../common/ui';
import { useTheme } from '../../../theme';

interface Props {
  budget: BudgetUse;
  /** Shown after what is spent, in the accent colour. */
  coming: Amount;
  onBrand?: boolean;
}

/** The whole bar is the budget. */
export function BudgetMeter({
  budget: { limit, spent },
  coming,
  onBrand,
}: Props): ReactElement | null {
  const theme = useTheme();
  if (limit === null) return null;
  const part = (amount: Amount, colour: string) => ({ share: amount / Math.max(limit, 1), colour });
  return onBrand ? (
    <Meter
      track={blend(theme.brand, theme.onBrand, 0.2)}
      parts={[part(spent, theme.onBrand), part(coming, theme.accentOnBrand)]}
    />
  ) : (
    <Meter
      parts={[
        part(spent, spent > limit ? theme.danger : theme.brandText),
        part(coming, spent + coming > limit ? theme.danger : theme.accent),
      ]}
    />
  );
}
