import { CorrectSubmissionScreen } from '@/screens/CorrectSubmissionScreen';
import { DecisionReasonScreen } from '@/screens/DecisionReasonScreen';
import { EditPointScreen } from '@/screens/EditPointScreen';
import { InboxScreen } from '@/screens/InboxScreen';
import { InboxThreadScreen } from '@/screens/InboxThreadScreen';
import { MergeTargetScreen } from '@/screens/MergeTargetScreen';
import { MergeValuesScreen } from '@/screens/MergeValuesScreen';
import { ModerationScreen } from '@/screens/ModerationScreen';
import { QueueItemScreen } from '@/screens/QueueItemScreen';
import { ResolveReportScreen } from '@/screens/ResolveReportScreen';

export const moderationScreens = {
  Moderation: ModerationScreen,
  QueueItem: QueueItemScreen,
  CorrectSubmission: CorrectSubmissionScreen,
  ResolveReport: ResolveReportScreen,
  DecisionReason: DecisionReasonScreen,
  MergeTarget: MergeTargetScreen,
  MergeValues: MergeValuesScreen,
  EditPoint: EditPointScreen,
  Inbox: InboxScreen,
  InboxThread: InboxThreadScreen,
};
