import {
  answerProblemCall,
  confirmReceiptCall,
  reportProblemCall,
} from '../../../domain/deliveries/problem';
import { ofType, serve, type Feature } from '../common/feature';
import { answerProblem } from './answerProblem';
import { confirmReceipt } from './confirmReceipt';
import { emailAdminsOfProblem, emailAnswer, problemEmail } from './problemEmails';
import { PROBLEM_ANSWERED, PROBLEM_REPORTED } from './problemStore';
import { reportProblem } from './reportProblem';

export const deliveries: Feature = {
  useCases: [
    serve(confirmReceiptCall, confirmReceipt),
    serve(reportProblemCall, reportProblem),
    serve(answerProblemCall, answerProblem),
  ],
  reactions: [
    { to: ofType(PROBLEM_REPORTED), run: emailAdminsOfProblem },
    { to: ofType(PROBLEM_ANSWERED), run: emailAnswer },
  ],
  emails: { deliveryProblem: problemEmail, problemAnswered: problemEmail },
};
