import type { Template } from '../../../../domain/templates/stored';
import type { Mood } from '../../../theme';

export function standingOf(template: Template): { label: string; mood: Mood } {
  const { publishedNumber, unpublished } = template;
  if (publishedNumber === 0) return { label: 'Draft', mood: 'neutral' };
  if (unpublished) return { label: `Edited since version ${publishedNumber}`, mood: 'caution' };
  return { label: `Version ${publishedNumber} is live`, mood: 'good' };
}
