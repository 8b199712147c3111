import type { FC } from 'react';

export const OpenStockAlerts: FC = () => null;
