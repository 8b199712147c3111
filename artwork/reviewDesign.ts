import { elementsOf } from '../domain/templates/artworkSource';
import type { TemplateElement } from '../domain/templates/element';
import { LEAST_DPI, LONGEST_IMAGE_SIDE } from '../domain/templates/printBudget';
import { fieldKeysOf, isBlank, type TemplateDesign } from '../domain/templates/template';
import { trialValues, type Trial } from '../domain/templates/trialValues';
import { fromPoints } from '../domain/templates/trim';
import { backgroundCautions, layOutBackground } from './background';
import { layOutElement } from './layOutElement';
import { qrText } from './qrCode';
import type { ArtworkInputs } from './types';
import { readValues } from './values';

export interface Finding {
  /** The page or field that it is about. */
  place: string;
  elementId: string | null;
  message: string;
}

/** Typed lengths are rounded, so an edge this close to a line is on it. */
const TOLERANCE = 0.05;

function onEachElement(
  { pages }: TemplateDesign,
  check: (element: TemplateElement) => string[],
): Finding[] {
  return pages.flatMap(({ name, elements }) =>
    elements.flatMap(element =>
      [...new Set(check(element))].map(message => ({
        place: name,
        elementId: element.id,
        message,
      })),
    ),
  );
}

function onEachBackground(
  { pages }: TemplateDesign,
  check: (background: Parameters<typeof layOutBackground>[0]) => string[],
): Finding[] {
  return pages.flatMap(({ name, background }) =>
    (background ? check(background) : []).map(message => ({
      place: `${name} background`,
      elementId: null,
      message,
    })),
  );
}

function tryOut(inputs: ArtworkInputs, trial: Trial): Finding[] {
  const { fields } = inputs.template;
  const values = readValues(inputs, trialValues(fields, trial, inputs.kit.phoneFormat));
  const ofFields = values.problems.flatMap(({ fieldKey }) => {
    const field = fields.find(each => each.key === fieldKey);
    if (field?.type !== 'phone') return [];
    return { place: field.label, elementId: null, message: 'Too short for a phone number' };
  });
  const ofElements = onEachElement(inputs.template, element =>
    layOutElement(element, inputs, values.printed).problems.map(problem => problem.message),
  );
  return [...ofFields, ...ofElements];
}

/** Frames of required photos, or of optional ones, that even the largest photo is too coarse for. */
function oversizeFrames(design: TemplateDesign, required: boolean): Finding[] {
  const message = `No photo is fine enough for a frame over ${LONGEST_IMAGE_SIDE / LEAST_DPI} in`;
  return onEachElement(design, element => {
    const field = design.fields.find(({ key }) => key === fieldKeysOf(element)[0]);
    if (field?.type !== 'image' || field.required !== required) return [];
    const inches = fromPoints(Math.max(element.width, element.height), 'in');
    return Math.round(LONGEST_IMAGE_SIDE / inches) < LEAST_DPI ? [message] : [];
  });
}

/** What no orderer could get past, however little they typed. These stop a design being published. */
export function faultsIn(inputs: ArtworkInputs): Finding[] {
  const { template } = inputs;
  if (template.pages.every(isBlank)) {
    return [{ place: template.name, elementId: null, message: 'There is nothing to print yet' }];
  }
  const ofBackgrounds = onEachBackground(template, background =>
    layOutBackground(background, inputs).problems.map(problem => problem.message),
  );
  return [...ofBackgrounds, ...tryOut(inputs, 'shortest'), ...oversizeFrames(template, true)];
}

function trimmingRisks(element: TemplateElement, design: TemplateDesign): string[] {
  const { x, y, width, height, type } = element;
  const insets = [x, y, design.trim.width - x - width, design.trim.height - y - height];
  if (type !== 'shape' && type !== 'image') {
    const unsafe = insets.some(inset => inset < design.safeMargin - TOLERANCE);
    return unsafe ? ['It is outside the safe margin, so trimming may cut it'] : [];
  }
  const short = insets.some(inset => inset < TOLERANCE && inset > TOLERANCE - design.bleed);
  return short ? ['It stops short of the bleed, so trimming may leave a white edge'] : [];
}

/** The editor draws a stand-in for an empty QR code, so it is easily taken for a real one. */
function emptyCodes(design: TemplateDesign): Finding[] {
  const filled = new Map(design.fields.map(({ key, label }) => [key, label]));
  return onEachElement(design, element =>
    element.type === 'qr' && !qrText(element, filled) ? ['It is empty, so nothing prints'] : [],
  );
}

/** What a designer should know, but may have meant. */
export function cautionsFor(inputs: ArtworkInputs, faults: Finding[]): Finding[] {
  const { template } = inputs;
  const faulty = new Set(faults.map(fault => fault.elementId));
  const placed = new Set(elementsOf(template).flatMap(fieldKeysOf));
  return [
    ...tryOut(inputs, 'longest')
      .filter(finding => !faulty.has(finding.elementId))
      .map(finding => ({ ...finding, message: `${finding.message} with the longest values` })),
    ...onEachBackground(template, background => backgroundCautions(template, background)),
    ...onEachElement(template, element => trimmingRisks(element, template)),
    ...oversizeFrames(template, false),
    ...emptyCodes(template),
    ...template.pages
      .filter(isBlank)
      .map(({ name }) => ({ place: name, elementId: null, message: 'This page is blank' })),
    ...template.fields
      .filter(field => !placed.has(field.key))
      .map(({ label }) => ({ place: label, elementId: null, message: 'It is not on any page' })),
  ];
}
