import type { FC } from 'react';

export const ApprovalsOnHome: FC = () => null;
