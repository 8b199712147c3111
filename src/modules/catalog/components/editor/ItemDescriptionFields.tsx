import uniq from 'lodash/uniq';
import { useMemo, type ReactElement } from 'react';
import { fold } from '../../../../../domain/records';
import { Chips, Column, Row, TextField } from '../../../../common/ui';
import { useCatalog } from '../../hooks/useCatalog';
import { LABELS, type ItemSectionProps } from './itemForm';

const MOST_SUGGESTIONS = 12;

/** Categories in use that fit what is typed, so that one category is not spelt two ways. */
function useCategoriesLike(typed: string): string[] {
  const { data: items } = useCatalog();
  const categories = useMemo(() => uniq(items?.map(item => item.category)).sort(), [items]);
  if (categories.includes(typed)) return [];
  return categories.filter(each => fold(each).includes(fold(typed))).slice(0, MOST_SUGGESTIONS);
}

export function ItemDescriptionFields({ form }: ItemSectionProps): ReactElement {
  const category = form.bind('category');
  const suggestions = useCategoriesLike(category.value);
  return (
    <>
      <TextField label={LABELS.name} {...form.bind('name')} />
      <Column gap="sm">
        <Row wrap align="flex-start">
          <TextField
            label={LABELS.sku}
            grow
            autoCapitalize="characters"
            autoCorrect={false}
            {...form.bind('sku')}
          />
          <TextField label={LABELS.category} grow {...category} />
        </Row>
        {suggestions.length > 0 && (
          <Chips
            label="Categories in use"
            scrolls
            options={suggestions.map(each => ({ value: each, label: each }))}
            value={category.value}
            onChange={category.onChange}
          />
        )}
      </Column>
      <TextField
        label={LABELS.description}
        aside="Optional"
        multiline
        {...form.bind('description')}
      />
    </>
  );
}
