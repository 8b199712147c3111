import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cautionsFor, faultsIn } from '../../../artwork/reviewDesign';
import { elementsOf } from '../../../domain/templates/artworkSource';
import { templateSchema } from '../../../domain/templates/template';
import { trialValues } from '../../../domain/templates/trialValues';
import * as edits from '../../../src/modules/templates/services/designEdits';
import {
  dragBox,
  handleAt,
  handlePoint,
  HANDLES,
  WHOLE,
} from '../../../src/modules/templates/services/dragging';
import {
  historyFrom,
  redone,
  undone,
  withStep,
} from '../../../src/modules/templates/services/history';
import { cardWith, starterInputs } from '../../support/pdfArtwork';

const [inputs] = starterInputs();
const design = inputs.template;
const element = (id: string) => elementsOf(design).find(each => each.id === id)!;
const offset = fc.record({
  x: fc.integer({ min: -900, max: 900 }),
  y: fc.integer({ min: -900, max: 900 }),
});

test('undoing every step and redoing them passes through the same states', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: 1 })), steps => {
      let history = steps.reduce((now, step) => withStep(now, step, null), historyFrom(0));
      for (const step of [0, ...steps].reverse()) {
        expect(history.present).toBe(step);
        history = undone(history);
      }
      for (const step of steps) expect((history = redone(history)).present).toBe(step);
    }),
  );
});

test('typing in one place is one step', () => {
  const typed = ['a', 'ab'].reduce((now, text) => withStep(now, text, 'name'), historyFrom(''));
  expect(undone(typed).present).toBe('');
  expect(undone(withStep(typed, 'c', 'size')).present).toBe('ab');
});

test('resizing leaves the opposite handle still, and never turns a box inside out', () => {
  const subjects = fc.constantFrom(element('name'), element('mark'));
  fc.assert(
    fc.property(subjects, fc.constantFrom(...HANDLES), offset, (subject, grip, by) => {
      const { box } = dragBox({ element: subject, grip, by, design, neighbours: [], reach: 3 });
      const opposite: any = { x: -grip.x, y: -grip.y };
      expect(Math.min(box.width, box.height)).toBeGreaterThan(0);
      expect(handlePoint(box, opposite).x).toBeCloseTo(handlePoint(subject, opposite).x);
      expect(handlePoint(box, opposite).y).toBeCloseTo(handlePoint(subject, opposite).y);
    }),
  );
});

test('a move snaps to the page and to neighbours, unless snapping is off', () => {
  const drag = {
    element: element('name'),
    grip: WHOLE,
    by: { x: 21, y: -14.5 },
    design,
    neighbours: [element('mark')],
  };
  expect(dragBox({ ...drag, reach: 3 })).toEqual({
    box: { x: 38, y: 42, width: 176, height: 20 },
    guides: { x: 126, y: 42 },
  });
  expect(dragBox({ ...drag, reach: 0 }).box.x).toBeCloseTo(0.54 * 72);
});

test('the middle of a tiny box moves it, and just outside resizes it', () => {
  const box = { x: 0, y: 0, width: 8, height: 8 };
  expect(handleAt(box, { x: 4, y: 4 }, 22)).toBeNull();
  expect(handleAt(box, { x: 20, y: 20 }, 22)).toEqual({ x: 1, y: 1 });
});

test('any run of edits leaves a design that the server takes', () => {
  const id = fc.constantFrom(...elementsOf(design).map(each => each.id));
  const addField = (label: string) => now =>
    edits.putField({ ...design.fields[0], key: edits.fieldKeyFor(label, now) })(now);
  const edit = fc.oneof(
    id.map(edits.removeElement),
    fc.tuple(id, fc.constantFrom(-1, 1)).map(([which, by]) => edits.restack(which, by)),
    fc.constantFrom(...design.fields.map(field => field.key)).map(edits.removeField),
    fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('Name', '__proto__')).map(addField),
  );
  fc.assert(
    fc.property(fc.array(edit), run => {
      expect(
        templateSchema.safeParse(run.reduce((now, next) => next(now), design)).error,
      ).toBeUndefined();
    }),
  );
});

test('removing a field takes its line with it, and an element that held nothing else', () => {
  const left = elementsOf(edits.removeField('phone')(edits.removeField('title')(design)));
  expect(left.find(each => each.id === 'contact')).toMatchObject({ text: '{{email}}' });
  expect(left.map(each => each.id)).not.toContain('title');
});

test('the longest value fills a text field exactly', () => {
  for (let maxLength = 1; maxLength < 90; maxLength++) {
    const { name } = trialValues(
      [{ ...design.fields[0], maxLength }],
      'longest',
      inputs.kit.phoneFormat,
    );
    expect(name.trim()).toHaveLength(maxLength);
  }
});

test('starters pass every check, and risky placing is pointed out', () => {
  for (const starter of [...starterInputs(true), ...starterInputs(false)]) {
    expect([...faultsIn(starter), ...cautionsFor(starter, [])]).toEqual([]);
  }
  const risky = [
    edits.changeElement(element('side'), { width: 48 }),
    edits.changeElement(element('name'), { x: 4 }),
    edits.removeElement('title'),
    now => edits.arrangePages([...now.pages, edits.blankPage(now.pages)])(now),
  ].reduce((now, next) => next(now), design);
  expect(cautionsFor({ ...inputs, template: risky }, [])).toMatchObject([
    { elementId: 'side', message: expect.stringContaining('short of the bleed') },
    { elementId: 'name', message: expect.stringContaining('outside the safe margin') },
    { place: 'Page 3', message: 'This page is blank' },
    { place: 'Job title', message: 'It is not on any page' },
  ]);
});

test('a frame that no photo can fill, and a QR code with nothing in it, are found', () => {
  const frame = { x: 20, y: 20, width: 100, height: 100 };
  const checked = (inches: number, required: boolean, url = '{{words}}') => {
    const source = { kind: 'field', key: 'photo' };
    const card = cardWith([
      { ...frame, id: 'photo', type: 'image', source, width: inches * 72 },
      { ...frame, id: 'code', type: 'qr', content: { kind: 'link', url }, swatchId: 'black' },
    ]);
    card.template.fields[1].required = required;
    const idsOf = findings => findings.flatMap(({ elementId }) => elementId ?? []);
    return { faults: idsOf(faultsIn(card)), cautions: idsOf(cautionsFor(card, [])) };
  };
  expect(checked(48, true)).toEqual({ faults: [], cautions: [] });
  expect(checked(49, true)).toEqual({ faults: ['photo'], cautions: [] });
  expect(checked(49, false, '')).toEqual({ faults: [], cautions: ['photo', 'code'] });
});
