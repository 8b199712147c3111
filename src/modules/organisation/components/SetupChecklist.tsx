import type { FC } from 'react';

export const SetupChecklist: FC = () => null;
