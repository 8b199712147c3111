import type { ReactElement } from 'react';
import { describeTopUpRequest } from '../../../../domain/budgets/topUpRequest';
import { DAY } from '../../../../domain/time/durations';
import { useNow } from '../../../common/hooks/useNow';
import { Notice } from '../../../common/ui';
import { useMyLatestTopUpRequest } from '../hooks/useTopUpRequests';

const ANSWER_SHOWN_FOR = 3 * DAY;

/** Where the user's own request for more budget stands. */
export function TopUpNews(): ReactElement | null {
  const request = useMyLatestTopUpRequest();
  const now = useNow();
  if (!request) return null;
  const { answer } = request;
  if (answer && answer.at < now - ANSWER_SHOWN_FOR) return null;
  return (
    <Notice
      mood={answer ? (answer.granted > 0 ? 'good' : 'caution') : 'info'}
      message={describeTopUpRequest(request)}
    />
  );
}
