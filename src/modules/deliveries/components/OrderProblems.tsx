import { useState, type ReactElement } from 'react';
import { REMEDY_NAMES, type DeliveryProblem } from '../../../../domain/deliveries/problem';
import type { Order } from '../../../../domain/orders/order';
import { Button, NameLine, Panel, Pill, Row, Txt } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { useProblemsOf } from '../hooks/useProblems';
import { AnswerProblemDialog } from './AnswerProblemDialog';
import { PrivatePhoto } from './PrivatePhoto';

function ProblemPanel({ problem }: { problem: DeliveryProblem }): ReactElement {
  const isAdmin = useMembership().user.role === 'admin';
  const [answering, setAnswering] = useState(false);
  const { summary, userName, comment, photoId, orderId, answer } = problem;
  return (
    <Panel inset role="group" aria-label="Reported problem">
      <NameLine name={summary}>
        {answer ? (
          <Pill label={REMEDY_NAMES[answer.remedy]} />
        ) : (
          <Pill label="Awaiting an answer" mood="caution" />
        )}
      </NameLine>
      {comment !== '' && (
        <Txt>
          {userName}: {comment}
        </Txt>
      )}
      {photoId !== null && (
        <PrivatePhoto photoId={photoId} orderId={orderId} label={`Photo from ${userName}`} />
      )}
      {answer?.comment ? (
        <Txt>
          {answer.byName}: {answer.comment}
        </Txt>
      ) : null}
      {isAdmin && !answer && (
        <Row>
          <Button label="Answer" small online onPress={() => setAnswering(true)} />
        </Row>
      )}
      {answering && <AnswerProblemDialog problem={problem} onClose={() => setAnswering(false)} />}
    </Panel>
  );
}

export function OrderProblems({ order }: { order: Order }): ReactElement[] {
  return useProblemsOf(order).map(problem => <ProblemPanel key={problem.id} problem={problem} />);
}
