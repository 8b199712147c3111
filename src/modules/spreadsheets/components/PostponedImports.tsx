import uniqBy from 'lodash/uniqBy';
import type { ReactNode } from 'react';
import type { ImportRun } from '../../../../domain/spreadsheets/imports';
import { DAY } from '../../../../domain/time/durations';
import { useNow } from '../../../common/hooks/useNow';
import { useScreens } from '../../../common/hooks/useScreens';
import { Button, Notice } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { useRecentImports } from '../hooks/useImports';
import { importParamsOf } from '../services/importParams';

/** Well within the life of an upload. */
const OFFERED_FOR = 3 * DAY;

/** Offers a file again where part of it had to wait, such as departments for their approvers. */
export function PostponedImports(): ReactNode {
  const { open } = useScreens();
  const { user } = useMembership();
  const now = useNow();
  const recent = useRecentImports().data ?? [];
  // Only the admin who uploaded a file can read it.
  const canFinish = (run: ImportRun): boolean =>
    Boolean(run.unfinished) && run.actor.id === user.id && now - run.createdAt < OFFERED_FOR;

  return uniqBy(recent, run => run.request.kind)
    .filter(canFinish)
    .map(({ id, unfinished, fileName, request }) => (
      <Notice
        key={id}
        mood="caution"
        message={`${fileName}: ${unfinished}`}
        action={
          <Button
            label="Finish"
            look="outline"
            small
            online
            onPress={() => open('Import', importParamsOf(request))}
          />
        }
      />
    ));
}
