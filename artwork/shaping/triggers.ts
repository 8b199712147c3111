import memoize from 'lodash/memoize';
import type { Font } from 'fontkit';
import type { ClassDef, Coverage, Rule, Subtable, Tables } from './openType';

type GlyphTest = (glyphId: number) => boolean;

/** Glyphs in a row that may make a font do more than kern one pair after another. */
export interface Trigger {
  tests: GlyphTest[];
  /** The glyph that they become, when the rule is a plain ligature. */
  ligature?: number;
}

const EVERY_GLYPH: Trigger = { tests: [() => true] };
/** These apply only around a fraction slash. */
const FRACTION_FEATURES = ['frac', 'numr', 'dnom'];
const GLYPH_CLASSES = { ligature: 2, mark: 3 };
/** OpenType's lookup types, from 1. */
const KINDS = {
  GSUB: ['glyph', 'glyph', 'glyph', 'ligature', 'context', 'context', 'extension', 'glyph'],
  GPOS: ['kern', 'kern', 'glyph', 'glyph', 'glyph', 'glyph', 'context', 'context', 'extension'],
} as const;

function classOf(id: number, classes: ClassDef | undefined): number {
  const { startGlyph = 0, classValueArray, classRangeRecord } = classes ?? {};
  const range = classRangeRecord?.find(({ start, end }) => start <= id && id <= end);
  return range?.class ?? classValueArray?.[id - startGlyph] ?? 0;
}

function placeIn(coverage: Coverage | undefined, id: number): number {
  const range = coverage?.rangeRecords?.find(({ start, end }) => start <= id && id <= end);
  if (range) return range.startCoverageIndex + id - range.start;
  return coverage?.glyphs?.indexOf(id) ?? -1;
}

function covered(coverage: Coverage | undefined): GlyphTest {
  return memoize(id => placeIn(coverage, id) >= 0);
}

/** A rule names glyphs in format 1, and classes of them in format 2. */
function ofRule(table: Subtable, rule: Rule, set: number): Trigger {
  const byClass = table.version === 2;
  const tests = (values: number[] = [], classes?: ClassDef): GlyphTest[] =>
    values.map(value => id => value === (byClass ? classOf(id, classes) : id));
  const classes = table.inputClassDef ?? table.classDef;
  const first: GlyphTest = id => {
    const place = placeIn(table.coverage, id);
    return place >= 0 && set === (byClass ? classOf(id, classes) : place);
  };
  const inOrder = [
    ...tests(rule.backtrack, table.backtrackClassDef).reverse(),
    first,
    ...tests(rule.input ?? rule.classes ?? rule.components, classes),
    ...tests(rule.lookahead, table.lookaheadClassDef),
  ];
  return { tests: inOrder, ligature: rule.glyph };
}

function ofRuleSets(table: Subtable, sets: (Rule[] | null)[]): Trigger[] {
  return sets.flatMap((rules, set) => (rules ?? []).map(rule => ofRule(table, rule, set)));
}

function ofContext(table: Subtable): Trigger[] {
  const sets = table.ruleSets ?? table.classSet ?? table.chainRuleSets ?? table.chainClassSet;
  if (sets) return ofRuleSets(table, sets);
  // Such a rule only makes an exception to a later one.
  if (table.lookupRecords?.length === 0) return [];
  const { backtrackCoverage = [], lookaheadCoverage = [] } = table;
  const input = table.inputCoverage ?? table.coverages;
  if (!input) return [EVERY_GLYPH];
  return [
    { tests: [...backtrackCoverage].reverse().concat(input, lookaheadCoverage).map(covered) },
  ];
}

function ofSubtable(name: keyof typeof KINDS, type: number, table: Subtable): Trigger[] {
  const kind = KINDS[name][type - 1];
  const coverage = table.coverage ?? table.markCoverage ?? table.mark1Coverage;
  if (kind === 'kern') return [];
  if (kind === 'context') return ofContext(table);
  if (kind === 'glyph' && coverage) return [{ tests: [covered(coverage)] }];
  if (kind === 'ligature' && table.ligatureSets)
    return ofRuleSets({ coverage }, table.ligatureSets.toArray());
  if (kind === 'extension' && table.extension)
    return ofSubtable(name, table.lookupType ?? 0, table.extension);
  return [EVERY_GLYPH];
}

/** A rule that looks past a glyph joins two that are not neighbours. */
function lookedPast({ GDEF }: Tables, kind: keyof typeof GLYPH_CLASSES): Trigger {
  const classes = GDEF?.glyphClassDef;
  if (!classes && kind === 'ligature') return EVERY_GLYPH;
  return { tests: [id => classOf(id, classes) === GLYPH_CLASSES[kind]] };
}

function ofTable(name: keyof typeof KINDS, tables: Tables, features: string[]): Trigger[] {
  const table = tables[name];
  if (!table?.featureList) return [];
  const used = table.featureList.filter(({ tag }) => features.includes(tag));
  const indexes = new Set(used.flatMap(({ feature }) => feature.lookupListIndexes));
  return [...indexes].flatMap(index => {
    const { lookupType, subTables, flags } = table.lookupList.get(index);
    if (flags.flags.ignoreBaseGlyphs) return [EVERY_GLYPH];
    const triggers = subTables.flatMap(subtable => ofSubtable(name, lookupType, subtable));
    return flags.flags.ignoreLigatures ? [...triggers, lookedPast(tables, 'ligature')] : triggers;
  });
}

/**
 * The first rule to change a text must match it as typed, so a text that matches no trigger is
 * only kerned. This applies no rule, and whatever it does not understand triggers on every glyph.
 */
export function triggersOf(font: Font): Trigger[] {
  const tables = font as Tables;
  if (tables.morx || tables.fvar) return [EVERY_GLYPH];
  const features = Object.keys(font.layout('a').features).filter(
    tag => !FRACTION_FEATURES.includes(tag),
  );
  return [
    lookedPast(tables, 'mark'),
    ...ofTable('GSUB', tables, features),
    ...ofTable('GPOS', tables, features),
  ];
}
