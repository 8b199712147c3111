import type { FC } from 'react';

export const InvoicesTile: FC = () => null;
