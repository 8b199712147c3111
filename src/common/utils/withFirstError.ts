import type { Submittable } from '../hooks/useCallForm';

/** For a form long enough to scroll: repeats its first error beside Save, where it is in view. */
export function withFirstError<Name extends string>(
  form: Submittable & { bind: (name: NoInfer<Name>) => { error?: string } },
  labels: Record<Name, string>,
): Submittable {
  const errors = (Object.keys(labels) as Name[]).flatMap(name => {
    const { error } = form.bind(name);
    return error ? [`${labels[name]}: ${error}`] : [];
  });
  return { ...form, problem: errors[0] ?? form.problem };
}
