import { useMutation } from '@tanstack/react-query';
import isEmpty from 'lodash/isEmpty';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { newPasswordField, PASSWORD_ADVICE } from '../../../../domain/auth/contracts';
import { useFields } from '../../../common/hooks/useFields';
import { announce, FormDialog, PasswordField, Txt } from '../../../common/ui';
import { changePassword } from '../services/passwords';

const passwordsSchema = z
  .object({ current: z.string().min(1, 'Enter your current password'), next: newPasswordField })
  .refine(({ current, next }) => current !== next, {
    path: ['next'],
    message: 'Choose a password that differs from your current one',
  });

export function ChangePasswordDialog({ onClose }: { onClose: () => void }): ReactElement {
  const fields = useFields(passwordsSchema, { current: '', next: '' });
  const { mutate, isPending, error } = useMutation({
    mutationFn: changePassword,
    gcTime: 0,
    onError: refusal => fields.showErrors(refusal.fields),
    onSuccess: () => {
      announce('Your password was changed');
      onClose();
    },
  });
  const submit = (): void => fields.check(values => isPending || mutate(values));
  const problem = isEmpty(error?.fields) ? error?.message : undefined;

  return (
    <FormDialog
      title="Change password"
      form={{ submit, problem, pending: isPending, dirty: fields.dirty }}
      onClose={onClose}
    >
      <PasswordField
        label="Current password"
        {...fields.bind('current')}
        autoComplete="current-password"
      />
      <PasswordField
        label="New password"
        hint={PASSWORD_ADVICE}
        {...fields.bind('next')}
        autoComplete="new-password"
        onEnter={submit}
      />
      <Txt kind="small">Your other devices are signed out within an hour.</Txt>
    </FormDialog>
  );
}
