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

export function BudgetMeter({
  budget: { limit, spent },
  coming,
  onBrand,
}: Props): ReactElement | null {
  const theme = useTheme();
  if (limit === null) return null;
  const whole = Math.max(limit, spent + coming, 1);
  return (
    <Meter
      track={onBrand ? blend(theme.brand, theme.onBrand, 0.2) : undefined}
      parts={[
        { share: spent / whole, colour: onBrand ? theme.onBrand : theme.brandText },
        { share: coming / whole, colour: onBrand ? theme.accentOnBrand : theme.accent },
      ]}
    />
  );
}
