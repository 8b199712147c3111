import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Contract, ResultOf } from '../../../domain/calls/contract';
import { formatCount } from '../../../domain/words';
import { useCallEach, type Task } from '../hooks/useCallEach';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { FieldError } from './fields/Field';
import { ListRow } from './ListRow';
import { ProgressBar } from './Meter';
import { Notice, OfflineNotice } from './Notice';
import { Pill } from './Pill';

interface Props<C extends Contract> {
  title: string;
  submitLabel: string;
  contract: C;
  /** Fixed when the dialog opens, since each task that is done leaves the list behind it. */
  tasks: Task<C>[];
  describe: (result: ResultOf<C>) => string;
  onClose: () => void;
  children?: ReactNode;
}

/** Confirms one action for many records, then shows the result for each. */
export function BatchDialog<C extends Contract>(props: Props<C>): ReactElement {
  const { contract, describe, onClose, children } = props;
  const [{ tasks, title, submitLabel }] = useState(props);
  const { run, pending, outcomes, unanswered } = useCallEach(contract, tasks);
  const done = [...outcomes.values()].filter(outcome => !outcome.refusal).length;

  const footer =
    unanswered === 0 ? (
      <>
        <Notice
          mood={done === tasks.length ? 'good' : 'caution'}
          message={`${formatCount(done)} of ${formatCount(tasks.length)} went through`}
        />
        <Button label="Done" onPress={onClose} />
      </>
    ) : (
      <>
        {pending && <ProgressBar label={title} share={1 - unanswered / tasks.length} />}
        <OfflineNotice />
        <Button
          label={outcomes.size > 0 && !pending ? 'Retry the rest' : submitLabel}
          online
          pending={pending}
          onPress={run}
        />
      </>
    );

  return (
    <Dialog title={title} footer={footer} onClose={() => pending || onClose()}>
      {children}
      <View>
        {tasks.map(({ id, input, ...row }) => {
          const outcome = outcomes.get(id);
          return (
            <ListRow
              key={id}
              {...row}
              after={
                outcome &&
                (outcome.refusal ? (
                  <Pill label="Not done" mood="danger" />
                ) : (
                  <Pill label={describe(outcome.result)} mood="good" />
                ))
              }
            >
              <FieldError message={outcome?.refusal?.message} />
            </ListRow>
          );
        })}
      </View>
    </Dialog>
  );
}
