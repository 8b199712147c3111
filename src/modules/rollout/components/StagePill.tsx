import type { ReactElement } from 'react';
import { SHARE_STAGE_NAMES, type ShareStage } from '../../../../domain/rollout/storeShare';
import { Pill } from '../../../common/ui';
import type { Mood } from '../../../theme';

const MOODS: Record<ShareStage, Mood> = {
  preparing: 'neutral',
  shipped: 'info',
  delivered: 'caution',
  installed: 'good',
};

export function StagePill({ stage }: { stage: ShareStage }): ReactElement {
  return <Pill label={SHARE_STAGE_NAMES[stage]} mood={MOODS[stage]} />;
}
