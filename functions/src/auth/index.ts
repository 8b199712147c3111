import {
  checkPasswordLinkCall,
  requestPasswordResetCall,
  setPasswordCall,
} from '../../../domain/auth/contracts';
import { serve, type Feature } from '../common/feature';
import { invitationEmail, passwordResetEmail } from './linkEmails';
import { requestPasswordReset } from './requestPasswordReset';
import { checkPasswordLink, setPassword } from './setPassword';

export const auth: Feature = {
  useCases: [
    serve(requestPasswordResetCall, requestPasswordReset),
    serve(checkPasswordLinkCall, checkPasswordLink),
    serve(setPasswordCall, setPassword),
  ],
  emails: { invitation: invitationEmail, passwordReset: passwordResetEmail },
};
