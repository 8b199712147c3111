import mapValues from 'lodash/mapValues';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { dotted } from '../../../domain/words';
import type { Bound } from '../hooks/useFields';
import { useFirstShown } from '../hooks/useFirstShown';
import { useLayout } from '../hooks/useLayout';
import type { Paged } from '../hooks/usePaged';
import { useScreens } from '../hooks/useScreens';
import { Button } from './Button';
import { Chips, type Option } from './Chips';
import { Dialog } from './Dialog';
import { Row } from './layout';
import { Page } from './Page';
import { PagedList } from './PagedList';
import { SplitView } from './SplitView';
import { NoMatches } from './StateMessage';

export type BindFilter<Filters> = (name: Exclude<keyof Filters, 'status'>) => Bound<string | null>;

interface Props<T, Filters> {
  title: string;
  /** The screen's parameter that holds `chosenId`. */
  idParam: string;
  chosenId: string | undefined;
  /** The screen's other parameters. */
  filters: Filters;
  statuses: Option<string>[];
  /** The filters besides the status, shown in a dialog. */
  filterFields: (bind: BindFilter<Filters>) => ReactNode;
  list: Paged<T>;
  /** Shown when there are no rows and nothing is filtered. */
  empty: ReactNode;
  /** Each page that is read calls it for every row again, so it should draw a memoised component. */
  row: (record: T, chosen: boolean) => ReactElement;
  /** The same function each time. Without one, the list has the whole page. */
  detail?: (id: string) => ReactElement;
  actions?: ReactNode;
  /** Pinned under the list. */
  children?: ReactNode;
}

/** A list beside its detail, whose filters and chosen row are kept in the screen's address. */
export function FilteredListPage<
  T extends { id: string },
  Filters extends Record<string, string | undefined>,
>(props: Props<T, Filters>): ReactElement {
  const { title, idParam, chosenId, filters, list, row, detail } = props;
  const { wide } = useLayout();
  const screens = useScreens();
  const [filtering, setFiltering] = useState(false);
  const firstId = useFirstShown(list.pages.data?.rows);
  const shownId = chosenId ?? firstId;
  const detailOnly = !wide && detail !== undefined && chosenId !== undefined;
  const shown = useMemo(() => shownId && detail?.(shownId), [shownId, detail]);

  const { status, ...inDialog } = filters;
  const narrowedBy = Object.values(inDialog).filter(Boolean).length;
  const filter = (changed: object): void => screens.setParams({ ...changed, [idParam]: undefined });
  const clear = (): void => filter(mapValues(filters, () => undefined));
  const bind: BindFilter<Filters> = name => ({
    value: filters[name] ?? null,
    onChange: value => filter({ [name]: value ?? undefined }),
  });

  const actions = (
    <Row gap="sm">
      {props.actions}
      <Button
        label={dotted('Filters', narrowedBy > 0 && String(narrowedBy))}
        icon={SlidersHorizontal}
        look={narrowedBy > 0 ? 'soft' : 'outline'}
        onPress={() => setFiltering(true)}
      />
    </Row>
  );
  const rows = (
    <PagedList
      list={list}
      empty={status || narrowedBy > 0 ? <NoMatches onClear={clear} /> : props.empty}
      rowHeight={100}
    >
      {record => row(record, wide && record.id === shownId)}
    </PagedList>
  );

  return (
    <Page title={title} back={detailOnly} actions={!detailOnly && actions}>
      {!detailOnly && (
        <Chips
          label="Status"
          scrolls
          options={[{ value: undefined, label: 'All' }, ...props.statuses]}
          value={status}
          onChange={chosen => filter({ status: chosen })}
        />
      )}
      <SplitView showsDetail={detailOnly} list={rows} detail={shown} />
      {props.children}
      {filtering && (
        <Dialog
          title={`Filter ${title.toLowerCase()}`}
          onClose={() => setFiltering(false)}
          footer={
            <Row>
              <Button label="Clear all" look="outline" onPress={clear} />
              <Button label="Done" grow onPress={() => setFiltering(false)} />
            </Row>
          }
        >
          {props.filterFields(bind)}
        </Dialog>
      )}
    </Page>
  );
}
