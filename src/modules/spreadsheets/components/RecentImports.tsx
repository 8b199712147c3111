import type { ReactElement } from 'react';
import type { ImportRun } from '../../../../domain/spreadsheets/imports';
import { dotted } from '../../../../domain/words';
import { useScreens } from '../../../common/hooks/useScreens';
import { Column, ListRow, Loaded, Panel, Pill, Txt } from '../../../common/ui';
import { useInstantWords } from '../../organisation/hooks/useInstantWords';
import { useRecentImports } from '../hooks/useImports';
import { describeCounts } from './outcomeWords';

function ImportRow({ run }: { run: ImportRun }): ReactElement {
  const { open } = useScreens();
  const when = useInstantWords();
  const finished = run.done === run.total;
  return (
    <ListRow
      title={dotted(run.title, run.fileName)}
      subtitle={dotted(when(run.createdAt), run.actor.displayName, describeCounts(run.counts))}
      after={
        <Pill label={finished ? 'Finished' : 'Unfinished'} mood={finished ? 'good' : 'info'} />
      }
      onPress={() => open('Import', { kind: run.request.kind, importId: run.id })}
    />
  );
}

export function RecentImports(): ReactElement {
  return (
    <Panel title="Recent imports">
      <Loaded from={useRecentImports()} skeleton={{ rows: 2, height: 56 }}>
        {runs => (
          <Column gap="none">
            {runs.map(run => (
              <ImportRow key={run.id} run={run} />
            ))}
            {runs.length === 0 && <Txt ink="quiet">None yet. Start with your departments.</Txt>}
          </Column>
        )}
      </Loaded>
    </Panel>
  );
}
