import type { FC } from 'react';

export const ComingToStore: FC = () => null;
