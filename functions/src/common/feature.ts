import type { Activity } from '../../../domain/activity/activity';
import type { Contract, ParsedInputOf, ResultOf } from '../../../domain/calls/contract';
import type { EmailLog, EmailType } from '../../../domain/emails/emailLog';
import type { Job } from '../../../domain/jobs/job';
import type { Organisation } from '../../../domain/organisation/organisation';
import type { User } from '../../../domain/users/user';
import type { ServerServices } from './services';
import type { OrgContext, Work } from './work';

/** A call by a signed-in, active user whose role the contract allows. */
export interface Call extends OrgContext {
  user: User;
  requestId: string;
  /** Runs the call's one deciding transaction. A replay of the request returns the same result. */
  commit: <T>(body: (work: Work) => Promise<T> | T) => Promise<T>;
}

export type Handler<C extends Contract> = (
  call: Call,
  input: ParsedInputOf<C>,
) => Promise<ResultOf<C>>;

/** For a contract open to `anyone`. */
export type OpenHandler<C extends Contract> = (
  call: ServerServices & { requestId: string },
  input: ParsedInputOf<C>,
) => Promise<ResultOf<C>>;

export interface UseCase {
  contract: Contract;
  handler: Handler<Contract> | OpenHandler<Contract>;
}

/** Runs at least once for each matching activity record, in any order. */
export interface Reaction {
  to: (activity: Activity) => boolean;
  run: (context: OrgContext, activity: Activity) => Promise<void>;
}

export interface StepResult<State> {
  state: State;
  progress: Job['progress'];
  finished: boolean;
  /** How long to wait before the next step: a few minutes at most. */
  waitMs?: number;
}

/** Heavy jobs run in a function of their own, with more memory. */
export type JobLane = 'light' | 'heavy';

export interface JobKind<State = unknown> {
  name: string;
  lane: JobLane;
  /** One bounded step, safe to run again. Throwing fails the job until an admin retries it. */
  step(context: OrgContext, job: Job<State>): Promise<StepResult<State>>;
}

/** An email's words, as plain text. The layout escapes them. */
export interface EmailContent {
  subject: string;
  paragraphs: string[];
  /** Blocks of label and value rows. */
  tables: [label: string, value: string][][];
  /** `path` is a screen's address. */
  link: { label: string; path: string };
  /** A page outside the app, such as a carrier's. */
  outsideLink?: { label: string; url: string };
}

export type EmailWriter = (
  context: OrgContext,
  log: EmailLog,
  organisation: Organisation,
) => Promise<EmailContent>;

/** Everything that one feature adds to the server. */
export interface Feature {
  useCases?: UseCase[];
  reactions?: Reaction[];
  jobs?: JobKind[];
  emails?: Partial<Record<EmailType, EmailWriter>>;
}

export function serve<C extends Contract>(
  contract: C,
  handler: Handler<C> | OpenHandler<C>,
): UseCase {
  return { contract, handler };
}

export function ofType(...types: Activity['type'][]): Reaction['to'] {
  return activity => types.includes(activity.type);
}

/** Defers loading a function, so that heavy libraries load only where they are used. */
export function onDemand<Args extends unknown[], Result>(
  load: () => Promise<(...args: Args) => Promise<Result>>,
): (...args: Args) => Promise<Result> {
  return async (...args) => (await load())(...args);
}
