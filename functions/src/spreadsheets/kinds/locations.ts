import compact from 'lodash/compact';
import { Refusal } from '../../../../domain/calls/refusal';
import {
  LOCATION_DEFAULTS,
  locationFieldsSchema,
  type LocationFields,
} from '../../../../domain/locations/contracts';
import type { Location } from '../../../../domain/locations/location';
import type {
  AttributeType,
  AttributeValue,
  StoreAttribute,
} from '../../../../domain/locations/storeAttributes';
import { fold } from '../../../../domain/records';
import {
  oneOf,
  TEXT,
  WHOLE_NUMBER,
  yesOrNo,
  type CellType,
} from '../../../../domain/spreadsheets/cellTypes';
import { storeAttributesRef } from '../../locations/storeAttributes';
import { readLocationFacts, writeLocation } from '../../locations/writeLocation';
import { fieldColumn, partColumns, type RecordColumn } from '../records/recordColumn';
import { recordKind } from '../records/recordKind';
import { activeColumn, departmentColumn } from './sharedColumns';

type Column = RecordColumn<LocationFields>;

const LINES: CellType<string[]> = {
  read: cell => cell.text.split('\n'),
  write: lines => lines.join('\n'),
  blank: [],
};

const ADDRESS_PARTS = partColumns<LocationFields>(
  [
    { key: 'address2', label: 'Address line 2', aliases: ['Street 2'] },
    { key: 'address3', label: 'Address line 3' },
    { key: 'city', label: 'City', aliases: ['Town', 'Town or city'], example: 'Portland' },
    { key: 'state', label: 'State', aliases: ['Province', 'County'], example: 'ME' },
    {
      key: 'postcode',
      label: 'Postcode',
      aliases: ['ZIP', 'ZIP code', 'Postal code'],
      example: '04101',
    },
    { key: 'country', label: 'Country' },
  ].map(part => ({ ...part, hint: 'Added to the address' })),
  ({ textOf }) => {
    const street = textOf('addressLines');
    if (!street) throw new Refusal('invalid', 'It is part of the address, so fill in Address too');
    const place = compact([textOf('city'), textOf('state')]).join(', ');
    const town = compact([place, textOf('postcode')]).join(' ');
    const lines = [street, textOf('address2'), textOf('address3'), town, textOf('country')];
    return { addressLines: compact(lines).flatMap(line => line.split('\n')) };
  },
);

function attributeColumn({ id, name, type, choices }: StoreAttribute, others: Column[]): Column {
  const types: Record<AttributeType, [CellType<AttributeValue>, hint: string, example: string]> = {
    number: [WHOLE_NUMBER, 'A whole number', '2'],
    choice: [oneOf(choices.map(each => [each, each])), choices.join(', '), choices[0] ?? ''],
    yesNo: [yesOrNo(), 'Yes or No', 'Yes'],
    text: [TEXT, 'Any text', ''],
  };
  const [cellType, hint, example] = types[type];
  const nameIsTaken = others.some(({ label }) => fold(label) === fold(name));
  return {
    key: `attributes.${id}`,
    label: nameIsTaken ? `Profile: ${name}` : name,
    hint,
    example,
    numeric: cellType.numeric,
    write: ({ attributes: { [id]: value } }) =>
      value === undefined ? null : cellType.write(value),
    read: (cell, { draft }) => ({
      attributes: { ...draft.attributes, [id]: cell.text && cellType.read(cell) },
    }),
  };
}

export const locationsKind = recordKind<Location, LocationFields>({
  name: 'locations',
  title: 'Locations',
  noun: 'location',
  description: 'Addresses and store profiles. Rows match on the store code.',
  records: org => org.locations,
  codeField: 'storeCode',
  nameField: 'name',
  schema: locationFieldsSchema,
  defaults: LOCATION_DEFAULTS,

  async open({ org, list }) {
    const [departments, settings] = await Promise.all([
      list(org.departments, 'name', 'active'),
      storeAttributesRef(org).get(),
    ]);
    const columns: Column[] = [
      fieldColumn('storeCode', TEXT, {
        label: 'Store code',
        aliases: ['Store number', 'Store no', 'Store ID', 'Location code', 'Branch code', 'Code'],
        required: true,
        hint: 'A code that exists changes that location. Any other adds one',
        example: '0901',
      }),
      fieldColumn('name', TEXT, {
        label: 'Name',
        aliases: ['Store name', 'Location name', 'Branch name', 'Location', 'Store', 'Branch'],
        hint: 'A new location needs one',
        example: 'Quayside',
      }),
      fieldColumn('addressLines', LINES, {
        label: 'Address',
        aliases: ['Address 1', 'Address line 1', 'Street', 'Street address', 'Street 1'],
        hint: 'The street, or the whole address. A new location needs one',
        example: '4 Quay Road',
      }),
      ...ADDRESS_PARTS,
      departmentColumn(departments),
      activeColumn('No archives the location'),
    ];
    const attributes = (settings.data()?.attributes ?? []).filter(({ active }) => active);
    return { columns: [...columns, ...attributes.map(each => attributeColumn(each, columns))] };
  },

  async writer(work, edits) {
    const facts = await readLocationFacts(work, edits);
    return ({ before, fields }) => writeLocation(work, before, fields, facts);
  },
});
