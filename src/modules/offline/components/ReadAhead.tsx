import { useReadAhead } from '../hooks/useReadAhead';

export function ReadAhead(): null {
  useReadAhead();
  return null;
}
