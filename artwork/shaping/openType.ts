/** The parts of OpenType's layout tables that `triggersOf` reads, as fontkit decodes them. */
export interface Tables {
  GSUB?: LayoutTable;
  GPOS?: LayoutTable;
  GDEF?: { glyphClassDef?: ClassDef };
  morx?: unknown;
  fvar?: unknown;
}

export interface LayoutTable {
  featureList: { tag: string; feature: { lookupListIndexes: number[] } }[];
  lookupList: { get(index: number): Lookup };
}

interface Lookup {
  lookupType: number;
  flags: { flags: { ignoreBaseGlyphs: boolean; ignoreLigatures: boolean } };
  subTables: Subtable[];
}

export interface Coverage {
  glyphs?: number[];
  rangeRecords?: { start: number; end: number; startCoverageIndex: number }[];
}

export interface ClassDef {
  startGlyph?: number;
  classValueArray?: number[];
  classRangeRecord?: { start: number; end: number; class: number }[];
}

type Each<Name extends string, Value> = Partial<Record<Name, Value>>;

export type Rule = { glyph?: number } & Each<
  'backtrack' | 'input' | 'classes' | 'components' | 'lookahead',
  number[]
>;

export type Subtable = {
  version?: number;
  lookupType?: number;
  extension?: Subtable;
  lookupRecords?: unknown[];
  ligatureSets?: { toArray(): Rule[][] };
} & Each<'coverage' | 'markCoverage' | 'mark1Coverage', Coverage> &
  Each<'coverages' | `${'backtrack' | 'input' | 'lookahead'}Coverage`, Coverage[]> &
  Each<'classDef' | `${'backtrack' | 'input' | 'lookahead'}ClassDef`, ClassDef> &
  Each<'ruleSets' | 'classSet' | 'chainRuleSets' | 'chainClassSet', (Rule[] | null)[]>;
