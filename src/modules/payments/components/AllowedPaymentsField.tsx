import type { FC } from 'react';
import type { PaymentMethod } from '../../../../domain/payments/paymentMethod';
import type { Bound } from '../../../common/hooks/useFields';

export const AllowedPaymentsField: FC<Bound<PaymentMethod[]>> = () => null;
