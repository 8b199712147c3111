import type { FC } from 'react';
import type { Bound } from '../../../common/hooks/useFields';

export const TemplatePicker: FC<Bound<string | null>> = () => null;
