export { planReply, type ReplyPlan, type ReplyRequest } from './plan-reply';
export { getPhrases } from './phrases';
export {
  buildCrisisRequest,
  buildFollowUpRequest,
  buildReplyRequest,
  parseCrisisOpinion,
  parseFollowUps,
} from './prompts';
export type { AnsweredQuestion } from './render-study-material';
export type { ReplyState } from './reply-state';
